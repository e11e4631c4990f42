export const MODE_ICONS = { online: 'video', in_person: 'map-marker' } as const;
