import { BombIcon } from '@solar-icons/react-native/bold/bomb';
import { FlagIcon } from '@solar-icons/react-native/bold/flag';
import { ScissorsIcon } from '@solar-icons/react-native/bold/scissors';
import { StopwatchIcon } from '@solar-icons/react-native/bold/stopwatch';

import { SkullIcon } from 'Assets/icons';

export const END_TYPE_ICONS = {
    elimination: SkullIcon,
    detonate: BombIcon,
    defuse: ScissorsIcon,
    time_expired: StopwatchIcon,
    unknown: FlagIcon
};
