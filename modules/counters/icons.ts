export const COUNTER_ICONS = { birthday: 'gift', anniversary: 'heart', trip: 'map', other: 'star' } as const;
