/** The suggestions for reaction calls, with the text for a Korean voice. */
export const STANDARD_KICKS = [
    { name: 'Ap chagi', koreanName: '앞차기' },
    { name: 'Dollyo chagi', koreanName: '돌려차기' },
    { name: 'Yop chagi', koreanName: '옆차기' },
    { name: 'Dwi chagi', koreanName: '뒤차기' },
    { name: 'Naeryeo chagi', koreanName: '내려차기' },
    { name: 'Mireo chagi', koreanName: '밀어차기' },
    { name: 'Huryeo chagi', koreanName: '후려차기' },
];

export const STANDARD_KICK_NAMES = STANDARD_KICKS.map(({ name }) => name);
