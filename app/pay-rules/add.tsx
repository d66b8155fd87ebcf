export { ChangePayRulesForm as default } from '~/components/setup/settings/ChangePayRulesForm';
