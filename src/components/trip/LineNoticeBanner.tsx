import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { LINE_STATE_ICONS } from '@/components/common/LineBadge';
import { useLineState } from '@/hooks/feed/useLineState';
import { useSnapshot } from '@/hooks/feed/useSnapshot';
import { getLineStatus } from '@/services/status/lineStatus';
import { getLineName } from '@/utils/labels';

/** Says why routes avoid a line, also when the operator gives no notice. */
export function LineNoticeBanner({ lineId }: { lineId: string }) {
  const { t } = useTranslation();
  const lineState = useLineState(lineId);
  const noticeBody = useSnapshot(
    'status',
    (status) => getLineStatus(status, lineId).notices[0]?.body,
  );
  if (lineState !== 'disrupted' && lineState !== 'closed') return null;

  const { name, color } = LINE_STATE_ICONS[lineState];
  return (
    <Banner
      icon={name}
      tone={color}
      title={t(`common.lineHeadlines.${lineState}`, { name: getLineName(t, lineId) })}
      message={noticeBody}
    />
  );
}
