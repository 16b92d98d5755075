import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ErrorText } from '@src/components/ui/ErrorText';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Toggle } from '@src/components/ui/Toggle';
import { Touchable } from '@src/components/ui/Touchable';
import { formatReminderTime } from '@src/core/reminder/reminderForm';
import { listReminderNotifications } from '@src/core/reminder/reminderNotifications';
import type { Reminder } from '@src/core/reminder/schema';
import { formatWeekdays } from '@src/core/reminder/weekdays';
import type { CalendarPreferences } from '@src/services/Services';
import { usePermissionStore, useRemindersStore } from '@src/state/hooks';

import { useStyles } from './ReminderRow.styles';

interface ReminderRowProps {
    reminder: Reminder;
    calendar: CalendarPreferences;
    errorMessage: string | undefined;
    onEdit: () => void;
    onToggle: (enabled: boolean) => void;
}

export const ReminderRow = ({
    reminder,
    calendar,
    errorMessage,
    onEdit,
    onToggle,
}: ReminderRowProps): ReactNode => {
    const styles = useStyles();
    const isGranted = usePermissionStore(
        ({ permission }) => permission === 'granted',
    );
    const isRefused = useRemindersStore(({ failedNotificationIds }) =>
        listReminderNotifications([reminder]).some(({ id }) =>
            failedNotificationIds.includes(id),
        ),
    );
    const isInactive = reminder.enabled && (!isGranted || isRefused);
    const time = formatReminderTime(reminder.time, calendar.uses24HourClock);
    const weekdays = formatWeekdays(reminder.weekdays, calendar.firstWeekday);
    const description = `${time}, ${weekdays}`;

    return (
        <Card style={styles.card}>
            <View style={styles.line}>
                <Touchable
                    aria-label={`Edit reminder ${description}${isInactive ? ', not active' : ''}`}
                    onPress={onEdit}
                    style={styles.texts}
                >
                    <ThemedText
                        variant="largeNumber"
                        tone={reminder.enabled ? 'text' : 'secondaryText'}
                    >
                        {time}
                    </ThemedText>
                    <ThemedText variant="caption" tone="secondaryText">
                        {weekdays}
                        {isInactive && (
                            <>
                                {' · '}
                                <Text style={styles.inactive}>not active</Text>
                            </>
                        )}
                    </ThemedText>
                </Touchable>
                <Toggle
                    label={`Reminder ${description}`}
                    isOn={reminder.enabled}
                    onChange={onToggle}
                />
            </View>
            <ErrorText message={errorMessage} />
        </Card>
    );
};
