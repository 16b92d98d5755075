import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@src/components/ui/Icon';
import { IconButton } from '@src/components/ui/IconButton';
import { ThemedTextInput } from '@src/components/ui/ThemedTextInput';
import { useTheme } from '@src/theme/theme';

import { useStyles } from './SearchField.styles';

interface SearchFieldProps {
    query: string;
    onChangeQuery: (query: string) => void;
}

export const SearchField = ({
    query,
    onChangeQuery,
}: SearchFieldProps): ReactNode => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View style={styles.field}>
            <Icon name="search" size={20} color={colors.secondaryText} />
            <ThemedTextInput
                role="searchbox"
                label="Search routines"
                placeholder="Search routines"
                variant="body"
                value={query}
                onChangeText={onChangeQuery}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={styles.input}
            />
            {query !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    color={colors.secondaryText}
                    onPress={() => onChangeQuery('')}
                />
            )}
        </View>
    );
};
