import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { goBack, navigate } from '@/hooks/navigation';

import { Trouble } from './Trouble';

type Props = {
  children: ReactNode;
  /** For a part that the screen around it can do without: after a crash it draws nothing. */
  quiet?: boolean;
};

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Trouble
      testID="crashed"
      icon="alert-triangle"
      title={t('storage.crashTitle')}
      line={t('storage.crashLine')}
    >
      <Button label={t('common.retry')} icon="refresh-cw" testID="crash-retry" onPress={onRetry} />
      {/* The Backup screen has a boundary of its own, and keeps the export out of the start-up bundle. */}
      <Button
        kind="secondary"
        label={t('backup.export')}
        icon="upload"
        testID="crash-export"
        onPress={() => navigate('Backup')}
      />
      <Button kind="plain" label={t('common.back')} onPress={goBack} />
    </Trouble>
  );
}

/** Keeps a crash within its screen, and offers to try again or to export. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return this.props.quiet ? null : <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
