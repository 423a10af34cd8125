id: 4
title:
  ar: الدعاء لمن لبس ثوبا جديدا
  en: For someone wearing new clothes
topics: [home, people]
keywords:
  ar: [تهنئة بالملابس الجديدة, مبروك اللبس الجديد, ملبوس العافية, صديق لبس جديدا, رأيت عليه ثوبا جديدا]
  en: [compliment an outfit, congratulate on new clothes, friend in new clothes, seeing a new outfit, their new dress]
  latin: [tubli wa yukhlif, ilbas jadidan, naye kapre mubarak, naya libas pehnne wale ko dua, kisi ko naye kapde mein dekhna]
entries:
  - number: 7
    sources: [Abu Dawud 4020]
    items:
      - id: 71
        text: >-
          تُبْلِي وَيُخْلِفُ اللَّهُ تَعَالَى.
        meaning: >-
          May you wear it until it is worn out, and may Allah, the Exalted, replace it.
  - number: 8
    sources: [Ibn Majah 3558]
    items:
      - id: 81
        text: >-
          الْبَسْ جَدِيدًا، وَعِشْ حَمِيدًا، وَمُتْ شَهِيدًا.
        meaning: >-
          May you wear new clothes, live a praiseworthy life and die a martyr.
