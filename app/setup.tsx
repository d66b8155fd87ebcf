export { SetupWizard as default } from '~/components/setup/wizard/SetupWizard';
