export const pdf = {
  export: 'PDF olarak dışa aktar',
  openStored: 'Son dışa aktarılan PDF’i aç',
  share: 'Paylaş',
  exportFailed: 'PDF oluşturulamadı. Lütfen tekrar deneyin.',
  shareFailed: 'PDF paylaşılamadı. Lütfen tekrar deneyin.',
  notStored: 'PDF hazır, ancak kopyası hesabınıza kaydedilemedi.',
  notStoredOffline: 'PDF hazır. Çevrimdışı olduğunuz için kopyası hesabınıza kaydedilmedi.',
  viewFailed: {
    title: 'Önizleme açılamadı',
    message: 'Dosyayı yine de paylaşabilir ya da başka bir uygulamada açabilirsiniz.',
  },
  program: {
    subtitle: 'Beslenme programı',
    client: 'Danışan',
    dietitian: 'Diyetisyen',
    duration: 'Süre',
    continued: '{{day}} (devamı)',
  },
  report: {
    subtitle: 'Gelir, gider ve randevu özeti',
    createdOn: '{{date}} tarihinde oluşturuldu.',
  },
};
