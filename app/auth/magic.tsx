import type { ReactElement } from 'react';

import { CodeForm } from '~/components/auth/CodeForm';
import { MailedCodeFlow } from '~/components/auth/MailedCodeFlow';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export default function MagicLinkScreen(): ReactElement {
  const { requestMagicLink, confirmMagicLink } = useSession();
  return (
    <MailedCodeFlow
      title={t('auth.magic.title')}
      subtitle={t('auth.magic.subtitle')}
      requestCode={requestMagicLink}>
      {(email, linkCode) => (
        <CodeForm
          linkCode={linkCode}
          submitLabel={t('auth.magic.submit')}
          onSubmit={(code) => confirmMagicLink(email, code)}
        />
      )}
    </MailedCodeFlow>
  );
}
