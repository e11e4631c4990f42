import { server } from './server';

const OTHER_CITIES = ['Bitlis', 'Bolu', 'Bursa', 'Isparta', 'İstanbul', 'Kars', 'Manisa', 'Ordu', 'Rize', 'Van'];

const completeProfile = {
  fullName: 'Elif Aydın',
  bio: 'Ev mutfağına uyan programlar.',
  specialties: ['diabetes'],
  city: 'İzmir',
  district: 'Karşıyaka',
  clinicAddress: null,
  licenseNo: '48213',
  licenseVerified: false,
  modes: ['online'],
  priceOnline: 60_000,
  priceInPerson: null,
  published: false,
  hasWorkingHours: true,
  missingFields: [],
  publishRequirements: [
    { field: 'bio', mode: null },
    { field: 'licenseNo', mode: null },
    { field: 'district', mode: null },
    { field: 'priceOnline', mode: 'online' },
    { field: 'clinicAddress', mode: 'in_person' },
  ],
};

export function serveProfile(changes = {}) {
  const profile = { ...completeProfile, ...changes };
  server.onGet('/profile').reply(200, profile);
  server.onGet('/catalog').reply(200, {
    cities: [
      { name: 'Ankara', districts: ['Çankaya'] },
      { name: 'İzmir', districts: ['Bornova', 'Karşıyaka'] },
      ...OTHER_CITIES.map((name) => ({ name, districts: ['Merkez'] })),
    ],
    specialties: ['diabetes', 'pcos'],
  });
  server.onPut('/profile').reply(({ data }) => [200, Object.assign(profile, JSON.parse(data))]);
  server.onPut('/profile/published').reply(({ data }) => [200, Object.assign(profile, JSON.parse(data))]);
}
