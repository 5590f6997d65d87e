import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { i18n } from '../i18n/index.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './screen/Screen.js';

/**
 * An error while drawing would end the whole app, and with it the recording and the safety check.
 * This confines it to one screen, or with `silent` hides the part that failed.
 */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    if (this.props.silent) return null;
    return (
      <Screen sos title={i18n.t('appName')}>
        <EmptyState
          icon={CircleAlert}
          kind="warning"
          title={i18n.t('status.crashedTitle')}
          hint={i18n.t('status.crashed')}
        >
          <Button small label={i18n.t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
