import { t } from 'i18next';
import { number, object, string } from 'yup';

import { MAX_ROOM_CAPACITIES, MAX_ROOM_NAME_LENGTH, MIN_ROOM_CAPACITY } from 'Constants/rooms';
import { formatTier } from 'Utils/ranks';
import { buildMaxLengthTest } from 'Utils/text';

function limitCapacity([type], schema) {
    const max = MAX_ROOM_CAPACITIES[type];
    const message = t('createRoom.capacityOutOfRange', { min: MIN_ROOM_CAPACITY, max });
    return schema
        .typeError(message)
        .required(message)
        .integer(message)
        .min(MIN_ROOM_CAPACITY, message)
        .max(max, message);
}

/** The other fields are choices that always hold a valid value. */
export function buildRoomSchema(ownerTier) {
    return object({
        name: string()
            .trim()
            .required(t('createRoom.nameRequired'))
            .test(buildMaxLengthTest(MAX_ROOM_NAME_LENGTH, t('createRoom.nameTooLong', { max: MAX_ROOM_NAME_LENGTH }))),
        capacity: number().when('type', limitCapacity),
        rankRange: object().test(
            'includesOwner',
            t('createRoom.rankExcluded', { rank: formatTier(ownerTier) }),
            ({ minTier, maxTier }) => minTier <= ownerTier && ownerTier <= maxTier
        )
    });
}
