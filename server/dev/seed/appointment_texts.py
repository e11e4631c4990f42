REVIEW_COMMENTS = {
    5: [
        "İlk kez bir programı yarıda bırakmadım. Evde pişen yemeklere göre plan yapması çok işime yaradı.",
        "Tahlillerimi tek tek açıkladı, neyi neden yediğimi artık biliyorum.",
        "Üç ayda hiç aç kalmadan 7 kilo verdim. Çok teşekkür ederim.",
        "Güler yüzlü ve çok ilgili. Sorularıma her seferinde sabırla yanıt verdi.",
        "Vardiyalı çalışıyorum; programı saatlerime göre düzenledi. İlk defa uygulanabilir bir listem oldu.",
        "Yasak koymak yerine dengelemeyi öğretiyor. Tatlıyla aram düzeldi.",
        "Görüşme tam saatinde başladı, hiç acele ettirmeden dinledi.",
        "Annem için gitmiştik, şimdi bütün aile aynı sofradan sağlıklı besleniyor.",
        "Verdiği tarifler hem pratik hem bütçeye uygun. Gönül rahatlığıyla öneririm.",
        "Kendimi hiç yargılanmış hissetmedim. Kaçamak yaptığım haftada bile motive olarak ayrıldım.",
        "Öğleden sonraki halsizliğim iki haftada geçti.",
        "Doktorumun önerilerini de dikkate alarak ilerledi. Bilgisine güveniyorum.",
        "Küçük adımlarla başladık, altı ay sonra hepsi alışkanlık oldu.",
        "Dışarıda yemek zorunda kaldığım günler için verdiği seçenekler hayat kurtarıyor.",
    ],
    4: [
        "Program gayet uygulanabilir. Kahvaltı seçenekleri biraz daha çeşitli olabilirdi.",
        "Açık ve anlaşılır anlatıyor. Akşam saatlerinde randevu bulmak biraz zor.",
        "Sonuçlar yavaş ama kalıcı geliyor. Memnunum.",
        "İlgili ve bilgili. Görüşme birkaç dakika geç başladı, onun dışında her şey iyiydi.",
        "İlk hafta zorlandım, programı hemen bana göre güncelledi.",
        "Faydalı bir görüşmeydi, alışveriş listesi özellikle işime yaradı.",
    ],
    3: [
        "Bilgili biri ama görüşme bana biraz kısa geldi.",
        "Program iyi, fakat bazı malzemeleri bulmakta zorlandım.",
        "Daha sık takip beklerdim. Önerileri yine de işe yaradı.",
    ],
}
BOOKING_NOTES = [
    "Son tahlil sonuçlarımı da konuşmak istiyorum.",
    "Akşamları tatlı isteğimi kontrol etmekte zorlanıyorum.",
    "Haftada üç gün koşuya başladım, programı buna göre güncelleyebilir miyiz?",
    "Önümüzdeki ay sık seyahat edeceğim, dışarıda neler yiyebileceğimi sormak istiyorum.",
    "Süt ürünlerinden sonra şişkinlik yaşıyorum.",
]
DIETITIAN_CANCEL_REASONS = [
    "Rahatsızlandığım için bugünkü görüşmeleri ertelemek zorundayım.",
    "O saatte bir eğitime katılmam gerekiyor. Size uyan başka bir saate bekliyorum.",
]
