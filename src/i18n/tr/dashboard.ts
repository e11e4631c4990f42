export const dashboard = {
  greeting: { morning: 'Günaydın, {{name}}', afternoon: 'İyi günler, {{name}}', evening: 'İyi akşamlar, {{name}}' },
  setup: {
    Publish: {
      title: 'Danışanlar sizi henüz göremiyor',
      message: 'Profilinizi tamamlayıp yayınladığınızda randevu almaya başlarsınız.',
      action: 'Profilimi yayına hazırla',
    },
    WorkingHours: {
      title: 'Randevuya açık saatiniz yok',
      message: 'Profiliniz yayında. Randevu alabilmek için çalışma saatlerinizi ekleyin.',
      action: 'Çalışma saatlerini ekle',
    },
  },
  next: {
    startsIn: 'Sıradaki · {{duration}} sonra',
    inProgress: 'Şu an sürüyor',
    open: 'Sıradaki randevu: {{name}}, {{time}}',
  },
  pendingRequests: 'Bekleyen istek',
  monthIncome: '{{month}} geliri',
  awaitingOutcome: 'Sonuç bekleyenler',
  emptyToday: { title: 'Bugün randevunuz yok', action: 'Takvimi aç' },
};
