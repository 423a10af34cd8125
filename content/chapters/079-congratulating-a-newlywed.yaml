id: 79
title:
  ar: الدعاء للمتزوج
  en: Congratulating a newlywed
topics: [home, people]
keywords:
  ar: [الزواج, تهنئة الزواج, العرس, الزفاف, العريس, العروس, عقد القران, النكاح, كتب الكتاب, مبروك الزواج]
  en: [wedding, marriage, just married, bride, groom, couple, wedding congratulations, wedding wishes]
  latin: [nikah, nikkah, shadi ki dua, shaadi mubarak, zawaj, walima, dulha, dulhan]
entries:
  - number: 190
    sources: [Abu Dawud 2130, Tirmidhi 1091]
    items:
      - id: 1901
        aliases: [barakallahu laka, barakallahu lakuma]
        text: >-
          بَارَكَ اللَّهُ لَكَ، وَبَارَكَ عَلَيْكَ، وَجَمَعَ بَيْنَكُمَا فِي خَيْرٍ.
        meaning: >-
          May Allah bless you, send blessings upon you, and unite you both in goodness.
