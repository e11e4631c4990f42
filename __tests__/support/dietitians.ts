export const toSlotStart = (date, time) => `${date}T${time}:00+03:00`;

/** Has the fields of both a search card and a public profile. */
export function createPublicDietitian(fields = {}) {
  return {
    id: 'dietitian-1',
    fullName: 'Elif Aydın',
    photoUrl: null,
    bio: 'Ev mutfağına uyan programlar.',
    city: 'İzmir',
    district: 'Karşıyaka',
    specialties: ['weight_management', 'pcos', 'diabetes'],
    licenseVerified: true,
    modes: ['online', 'in_person'],
    priceOnline: 60_000,
    priceInPerson: 80_000,
    slotMinutes: 45,
    ratingAvg: 4.7,
    ratingCount: 3,
    starCounts: [2, 1, 0, 0, 0].map((count, index) => ({ stars: 5 - index, count })),
    firstSlot: toSlotStart('2027-03-02', '10:00'),
    nextSlots: [toSlotStart('2027-03-02', '10:00')],
    ...fields,
  };
}

/** `timesByDate` maps "yyyy-MM-dd" to a list of "HH:mm". */
export function createSlots(timesByDate: Record<string, string[]>) {
  return {
    days: Object.entries(timesByDate).map(([date, times]) => ({
      date,
      slots: times.map((time) => toSlotStart(date, time)),
    })),
    slotMinutes: 45,
    cancelNoticeMinutes: 720,
  };
}
