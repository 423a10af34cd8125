id: 100
title:
  ar: دعاء المسافر للمقيم
  en: A traveller’s farewell to those staying
topics: [travel, people]
keywords:
  ar: [الوداع, توديع الأهل, قبل السفر, مع السلامة, استيداع الأهل, الفراق]
  en: [goodbye, leaving family, saying farewell, parting, going away, those left behind]
  latin: [astawdiukumullah, alvida, rukhsat hote waqt ki dua, musafir ki dua, wada, allah hafiz]
entries:
  - number: 211
    sources: [Ibn Majah 2825]
    items:
      - id: 2111
        text: >-
          أَسْتَوْدِعُكُمُ اللَّهَ الَّذِي لَا تَضِيعُ وَدَائِعُهُ.
        meaning: >-
          I entrust you to Allah, with whom nothing entrusted is ever lost.
