import type { ReactElement } from 'react';
import { useBrowserNotices } from '../../utils/device/browser';
import { Notice } from './Notice';

/** For a first screen, where no form lies underneath that a reload would lose. */
export function BrowserNotices(): ReactElement[] {
  return useBrowserNotices().map((notice) => <Notice key={notice.text} {...notice} />);
}
