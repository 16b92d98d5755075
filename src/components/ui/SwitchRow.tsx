import type { ReactNode } from 'react';

import { LabeledRow, type LabeledRowProps } from './LabeledRow';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Omit<LabeledRowProps, 'children'> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export const SwitchRow = ({
    isOn,
    onChange,
    ...rowProps
}: SwitchRowProps): ReactNode => (
    <LabeledRow {...rowProps}>
        <Toggle label={rowProps.label} isOn={isOn} onChange={onChange} />
    </LabeledRow>
);
