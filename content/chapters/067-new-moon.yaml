id: 67
title:
  ar: دعاء رؤية الهلال
  en: Seeing the new moon
topics: [nature]
keywords:
  ar: [القمر, هلال رمضان, بداية الشهر, شهر جديد, دخول رمضان, هلال العيد, أول الشهر الهجري, چاند دیکھنے کی دعا]
  en: [crescent, moon sighting, new month, start of Ramadan, Eid moon, lunar month]
  latin: [hilal, chand dekhne ki dua, naya chand, chand raat, ruyat e hilal, ramzan ka chand]
entries:
  - number: 175
    sources: [Tirmidhi 3451, Darimi 1/336]
    uncheckedSources: [Darimi 1/336]
    items:
      - id: 1751
        text: >-
          اللَّهُ أَكْبَرُ، اللَّهُمَّ أَهِلَّهُ عَلَيْنَا بِالْأَمْنِ وَالْإِيمَانِ، وَالسَّلَامَةِ وَالْإِسْلَامِ، وَالتَّوْفِيقِ لِمَا
          تُحِبُّ رَبَّنَا وَتَرْضَى، رَبُّنَا وَرَبُّكَ اللَّهُ.
        meaning: >-
          Allah is the Greatest. O Allah, let this new moon rise over us with security and faith,
          with safety and Islam, and with success in what You love, our Lord, and are pleased with.
          Our Lord and your Lord is Allah.
        note:
          ar: الخطاب في الجملة الأخيرة للهلال.
          en: The last sentence is addressed to the new moon.
