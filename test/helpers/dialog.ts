import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { performAction } from './app';

export const pressSystemBackInDialog = () =>
    performAction(() =>
        fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
    );
