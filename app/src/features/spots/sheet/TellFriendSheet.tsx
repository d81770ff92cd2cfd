import type { Spot } from '@atobanashi/contract/features/spots';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useApp } from '../../../core/context';
import { Button } from '../../../ui/Button';
import { ChipGroup } from '../../../ui/Chip';
import { SaveError } from '../../../ui/form/SaveError';
import { Column } from '../../../ui/Layout';
import { Sheet } from '../../../ui/sheet/Sheet';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACE } from '../../../ui/tokens';
import { getUniversalMapUrl } from './map-links';
import { Stepper } from './Stepper';

const HALF_HOUR_MS = 30 * 60 * 1000;
const DAY_MS = 48 * HALF_HOUR_MS;
const DEFAULT_CHECK_IN_DELAY_MS = 4 * HALF_HOUR_MS;
const COMMON_MEETING_HOURS = [12, 15, 19];
const DAY_FORMAT = { month: 'short', day: 'numeric', weekday: 'short' } as const;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

/** Returns `hour` o'clock on the day of `time`, or on the next day if that precedes `earliestTime`. */
function getTimeAtHour(time: number, hour: number, earliestTime: number): number {
  const sameDayTime = new Date(time).setHours(hour, 0, 0, 0);
  return sameDayTime >= earliestTime ? sameDayTime : new Date(time).setHours(hour + 24, 0, 0, 0);
}

/** Composes a plan for the share sheet. Nothing is stored or sent to the server. */
export function TellFriendSheet({ spot }: { spot: Spot }): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { platform } = useApp();
  const [earliestTime] = useState(() => Math.floor(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS);
  const [meetingTime, setMeetingTime] = useState(earliestTime + 2 * HALF_HOUR_MS);
  const [checkInDelayMs, setCheckInDelayMs] = useState(DEFAULT_CHECK_IN_DELAY_MS);
  const checkInTime = meetingTime + checkInDelayMs;
  const commonTimes = COMMON_MEETING_HOURS.map((hour) =>
    getTimeAtHour(meetingTime, hour, earliestTime),
  );
  const share = useMutation({ mutationFn: platform.shareText });

  function formatTime(time: number, format: Intl.DateTimeFormatOptions): string {
    return new Intl.DateTimeFormat(i18n.locale, format).format(time);
  }

  // The text names neither this app nor a date, because membership is itself sensitive.
  const meeting = formatTime(meetingTime, { ...DAY_FORMAT, ...TIME_FORMAT });
  const checkIn = formatTime(checkInTime, { ...DAY_FORMAT, ...TIME_FORMAT });
  const message = [
    t`I'm meeting someone here on ${meeting}.`,
    spot.name,
    spot.address,
    getUniversalMapUrl(spot),
    t`I'll message you by ${checkIn}. If you don't hear from me, please call me.`,
  ]
    .filter((line) => line !== '')
    .join('\n');

  return (
    <Sheet
      title={t`Tell a friend`}
      footer={
        <>
          <SaveError
            error={share.error}
            fallback={msg`Couldn't share. Select the message and copy it.`}
          />
          {share.data === 'clipboard' && (
            <Text role="alert" variant="label" color="success" isCentered>
              {t`Copied. Paste it into a message to your friend.`}
            </Text>
          )}
          <Button icon={Share} label={t`Share the plan`} onPress={() => share.mutate(message)} />
        </>
      }
    >
      <Text variant="caption" color="textMuted">
        {t`Let someone you trust know where you'll be. This app doesn't save the plan.`}
      </Text>
      <Column gap="sm">
        <Stepper
          label={t`Meeting day`}
          valueText={formatTime(meetingTime, DAY_FORMAT)}
          canDecrease={meetingTime - DAY_MS >= earliestTime}
          onStep={(direction) => setMeetingTime(meetingTime + direction * DAY_MS)}
        />
        <Stepper
          label={t`Meeting time`}
          valueText={formatTime(meetingTime, TIME_FORMAT)}
          canDecrease={meetingTime > earliestTime}
          onStep={(direction) => setMeetingTime(meetingTime + direction * HALF_HOUR_MS)}
        />
        <Column style={styles.shortcuts}>
          <ChipGroup
            label={t`Meeting time`}
            options={commonTimes.map((time) => ({
              value: time,
              label: formatTime(time, TIME_FORMAT),
            }))}
            value={meetingTime}
            onChange={setMeetingTime}
          />
        </Column>
        <Stepper
          label={t`Check-in time`}
          valueText={formatTime(checkInTime, TIME_FORMAT)}
          canDecrease={checkInDelayMs > HALF_HOUR_MS}
          onStep={(direction) => setCheckInDelayMs(checkInDelayMs + direction * HALF_HOUR_MS)}
        />
      </Column>
      <Text selectable variant="caption" style={styles.preview}>
        {message}
      </Text>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shortcuts: { alignItems: 'flex-end' },
  preview: {
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
