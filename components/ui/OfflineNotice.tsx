import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/lib/hooks/useIsOnline';

import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** Says what being offline means on this screen. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineNotice({ message, style }: OfflineNoticeProps): ReactElement | null {
  return useIsOnline() ? null : <Notice icon="cloud-off-outline" message={message} style={style} />;
}
