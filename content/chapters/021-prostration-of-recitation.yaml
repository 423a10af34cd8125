id: 21
title:
  ar: دعاء سجود التلاوة
  en: Prostrating during Qur’an recitation
topics: [prayer]
keywords:
  ar: [سجدة التلاوة, سجدة القرآن, آية السجدة, سجود القرآن, السجود عند قراءة القرآن, سجدات المصحف]
  en: [prostration of recitation, verse of prostration, quran prostration, sajdah verse, prostrating while reading quran]
  latin: [sujud tilawah, sujood tilawa, sajda tilawat, sajda e tilawat ki dua, ayat sajda, quran ka sajda]
entries:
  - number: 50
    # The closing words are not omitted: they are the excerpt of 23:14, in Uthmani spelling.
    sources: [Tirmidhi 3425, Hakim 1/220]
    uncheckedSources: [Hakim 1/220]
    items:
      - id: 501
        text: >-
          سَجَدَ وَجْهِيَ لِلَّذِي خَلَقَهُ، وَشَقَّ سَمْعَهُ وَبَصَرَهُ بِحَوْلِهِ وَقُوَّتِهِ، <23:14@18-21>
        meaning: >-
          My face lies prostrate before the One who created it and opened its hearing and its sight by His power and His strength. So blessed is Allah, the best of creators.
        note:
          ar: الجملة الأخيرة من رواية الحاكم.
          en: The last sentence is from al-Hakim’s narration.
  - number: 51
    sources: [Tirmidhi 579]
    items:
      - id: 511
        text: >-
          اللَّهُمَّ اكْتُبْ لِي بِهَا عِنْدَكَ أَجْرًا، وَضَعْ عَنِّي بِهَا وِزْرًا، وَاجْعَلْهَا لِي عِنْدَكَ ذُخْرًا، وَتَقَبَّلْهَا مِنِّي كَمَا تَقَبَّلْتَهَا مِنْ عَبْدِكَ دَاوُدَ.
        meaning: >-
          O Allah, for this prostration record a reward for me with You, and by it lift a burden
          of sin from me. Keep it in store for me with You, and accept it from me as You accepted
          it from Your servant Dawud.
