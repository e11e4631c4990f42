export const dietitian = {
  new: 'Yeni',
  licenseVerified: 'Diploması doğrulandı',
  rating: '5 üzerinden {{rating}} puan',
  about: 'Hakkında',
  addressHint: 'Klinik adresi, yüz yüze randevunuz onaylanınca görünür.',
  firstSlot: 'İlk uygun saat',
  noSlots: 'Şu an uygun saat yok',
  book: 'Randevu al',
  reviews: {
    title: 'Değerlendirmeler',
    count_one: '{{count}} yorum',
    count_other: '{{count}} yorum',
    stars_one: '{{count}} yıldız',
    stars_other: '{{count}} yıldız',
    source: 'Yalnızca görüşmesini tamamlayan danışanlar yorum yazabilir.',
    empty: 'Henüz değerlendirme yok. İlk yorumu görüşmenizden sonra siz yazabilirsiniz.',
  },
};
