import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ExportRecordsButton } from './ExportRecordsButton';

import { Button, MessageScreen } from '~/components/ui';
import { t } from '~/locales';

interface CrashState {
  hasCrashed: boolean;
}

/** Sits inside the session provider, so a render error leaves the records synced and exportable. */
export class CrashBoundary extends Component<PropsWithChildren, CrashState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <MessageScreen
        icon="lifebuoy"
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
        <ExportRecordsButton variant="outlined" />
      </MessageScreen>
    );
  }
}
