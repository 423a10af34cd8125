id: 14
title:
  ar: دعاء الخروج من المسجد
  en: Leaving the mosque
topics: [prayer]
keywords:
  ar: [الخروج من الجامع, الطلوع من المسجد, مغادرة المسجد, الخروج من المصلى, الخروج من الحرم]
  en: [leaving the masjid, exiting the mosque, coming out of the mosque, going out of the masjid, mosque door]
  latin: [masjid, khuruj masjid, asaluka min fadlik, masjid se nikalne ki dua, masjid se bahar aane ki dua]
entries:
  - number: 21
    sources: [Muslim 713, Ibn Majah 773]
    items:
      - id: 211
        text: >-
          بِسْمِ اللَّهِ، وَالصَّلَاةُ وَالسَّلَامُ عَلَى رَسُولِ اللَّهِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ، اللَّهُمَّ اعْصِمْنِي مِنَ الشَّيْطَانِ الرَّجِيمِ.
        meaning: >-
          In the name of Allah, and may blessings and peace be upon the Messenger of Allah. O Allah, I ask You to give me of Your bounty. O Allah, keep me safe from Satan, the outcast.
        note:
          ar: 'يبدأ برجله اليسرى، ويقول:'
          en: 'Step out with your left foot first, and say:'
