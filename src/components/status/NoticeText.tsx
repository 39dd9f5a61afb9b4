import type { Notice } from '@bora/core';
import { AppText } from '@/components/common/AppText';

/** The operator's own words, which are in Portuguese and often start in lower case. */
export function NoticeText({ notice }: { notice: Notice }) {
  return (
    <AppText variant="label" accessibilityLanguage="pt-PT">
      {notice.body.charAt(0).toUpperCase() + notice.body.slice(1)}
    </AppText>
  );
}
