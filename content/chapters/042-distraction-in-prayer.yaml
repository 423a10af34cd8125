id: 42
title:
  ar: دعاء الوسوسة في الصلاة والقراءة
  en: Whispers during prayer or recitation
topics: [prayer, distress]
keywords:
  ar: [وسواس الصلاة, السرحان في الصلاة, الخشوع, التركيز في الصلاة, شرود الذهن, الشك في الصلاة, قراءة القرآن, خنزب]
  en: [distracted in prayer, distraction, concentration, focus, wandering mind, intrusive thoughts while praying, confused while reciting]
  latin: [waswas in salah, waswasa, khushu, khushoo, namaz mein waswase, namaz mein khayalat, khinzab]
entries:
  - number: 138
    sources: [Muslim 2203]
    items:
      - id: 1381
        text: >-
          أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ.
        meaning: >-
          I seek refuge in Allah from Satan, the outcast.
        note:
          ar: قل هذا، واتفل على يسارك ثلاثا.
          en: Say this, and spit lightly to your left three times.
