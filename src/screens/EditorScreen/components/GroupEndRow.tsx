import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { Icon } from '@src/components/ui/Icon';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import { findRowError, type EditorRow } from '@src/core/routine/editorRows';
import { useTheme } from '@src/theme/theme';

import type { OpenDialog } from '../hooks/useDialogRequest';
import type { ItemActions } from '../hooks/useItemActions';
import { useStyles } from './GroupEndRow.styles';
import { ItemButtons } from './ItemButtons';

interface GroupEndRowProps {
    row: Extract<EditorRow, { kind: 'groupEnd' }>;
    actions: ItemActions;
    openDialog: OpenDialog;
}

export const GroupEndRow = ({
    row,
    actions,
    openDialog,
}: GroupEndRowProps): ReactNode => {
    const styles = useStyles();
    const { colors } = useTheme();
    const group = row.item;
    return (
        <View style={styles.row}>
            <View style={styles.inset}>
                <ErrorText message={findRowError(row)} />
                {group.children.at(-1)?.type === 'rest' && (
                    <SwitchRow
                        label="Skip the last rest"
                        isOn={group.skipLastRest ?? false}
                        onChange={(skipLastRest) =>
                            actions.replaceItem({ ...group, skipLastRest })
                        }
                    />
                )}
            </View>
            <View style={styles.buttons}>
                <Touchable
                    aria-label="Add phase to group"
                    onPress={() => openDialog({ kind: 'addToGroup', group })}
                    style={styles.addButton}
                >
                    <Icon name="add" size={20} color={colors.secondaryText} />
                    <ThemedText
                        variant="label"
                        tone="secondaryText"
                        style={styles.addLabel}
                    >
                        Add phase to group
                    </ThemedText>
                </Touchable>
                <ItemButtons
                    noun="group"
                    onDuplicate={() => actions.duplicateItem(group)}
                    onDelete={() => actions.deleteItem(group)}
                />
            </View>
        </View>
    );
};
