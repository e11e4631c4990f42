export const video = {
  title: 'Görüntülü görüşme',
  join: 'Görüşmeye katıl',
  opensIn: '{{duration}} sonra katılabilirsiniz',
  closed: 'Görüşmeye katılma süresi doldu',
  preparing: 'Oda hazırlanıyor',
  preparingMessage: 'Oda hazır olur olmaz sizi görüşmeye bağlayacağız.',
  connecting: 'Görüşmeye bağlanılıyor',
  reconnect: 'Yeniden bağlan',
  denied: {
    title: 'Kamera ve mikrofon izni gerekiyor',
    message: 'Görüşmeye katılmak için Ayarlar’dan Kıvam’a kamera ve mikrofon izni verin, sonra tekrar deneyin.',
    openSettings: 'Ayarları aç',
  },
  failed: {
    title: 'Görüşmeye bağlanılamadı',
    message: 'Oda yüklenemedi. İnternet bağlantınızı kontrol edip tekrar deneyin.',
  },
  notOpen: {
    title: 'Görüşme şu anda açık değil',
    message: 'Katılma saatini ve güncel durumu randevunuzda görebilirsiniz.',
    goBack: 'Geri dön',
  },
  leave: {
    action: 'Görüşmeden ayrıl',
    title: 'Görüşmeden ayrılıyor musunuz?',
    message: 'Oda açık olduğu sürece randevunuzdan yeniden katılabilirsiniz.',
    confirm: 'Ayrıl',
    stay: 'Görüşmede kal',
  },
};
