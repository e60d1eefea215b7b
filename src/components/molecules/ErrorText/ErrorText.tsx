import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {Callout} from '../Callout';

/** A validation or save error, announced to screen readers. Renders nothing without a message. */
export function ErrorText({message}: {message?: string | null}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <View role="alert">
      <Callout tone="notice" message={message} />
    </View>
  ) : null;
}
