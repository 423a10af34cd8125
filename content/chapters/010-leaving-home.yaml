id: 10
title:
  ar: الذكر عند الخروج من المنزل
  en: Leaving home
topics: [home]
keywords:
  ar: [الخروج من البيت, الطلوع من البيت, مغادرة المنزل, الخروج من الدار, الذهاب للعمل, الذهاب للمدرسة, الدوام, التوكل, رايح الشغل, گھر سے نکلنے کی دعا]
  en: [leaving the house, going out, going outside, going to work, going to school, exiting the house, trust in Allah]
  latin: [khuruj manzil, bismillahi tawakkaltu, tawakkul, ghar se nikalne ki dua, ghar se bahar jane ki dua]
entries:
  - number: 16
    sources: [Abu Dawud 5095, Tirmidhi 3426]
    items:
      - id: 161
        text: >-
          بِسْمِ اللَّهِ، تَوَكَّلْتُ عَلَى اللَّهِ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ.
        meaning: >-
          In the name of Allah. I put my trust in Allah, and there is no power and no strength except through Allah.
  - number: 17
    sources: [Abu Dawud 5094, Ibn Majah 3884]
    items:
      - id: 171
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ أَنْ أَضِلَّ أَوْ أُضَلَّ، أَوْ أَزِلَّ أَوْ أُزَلَّ، أَوْ أَظْلِمَ أَوْ أُظْلَمَ، أَوْ أَجْهَلَ أَوْ يُجْهَلَ عَلَيَّ.
        meaning: >-
          O Allah, I seek refuge in You from straying or being led astray, from slipping or being made to slip, from doing wrong or being wronged, and from acting ignorantly or being treated ignorantly.
