id: 96
title:
  ar: دعاء السفر
  en: Setting out on a journey
topics: [travel]
keywords:
  ar: [مسافر, رحلة, بداية السفر, الطريق, السفر بالطائرة, المطار, أذكار السفر]
  en: [travel, travelling, traveling, trip, flight, flying, road trip, holiday, vacation, safe journey, airport]
  latin: [safar, safar ki dua, dua e safar, dua safar, musafir, perjalanan]
entries:
  - number: 207
    sources: [Muslim 1342]
    items:
      - id: 2071
        name: { ar: دعاء السفر, en: Dua al-Safar }
        aliases: [travel dua, safar ki dua]
        text: >-
          اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، <43:13-14@12-24> اللَّهُمَّ إِنَّا نَسْأَلُكَ فِي سَفَرِنَا هَذَا الْبِرَّ
          وَالتَّقْوَى، وَمِنَ الْعَمَلِ مَا تَرْضَى، اللَّهُمَّ هَوِّنْ عَلَيْنَا سَفَرَنَا هَذَا وَاطْوِ عَنَّا بُعْدَهُ، اللَّهُمَّ
          أَنْتَ الصَّاحِبُ فِي السَّفَرِ، وَالْخَلِيفَةُ فِي الْأَهْلِ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ وَعْثَاءِ السَّفَرِ، وَكَآبَةِ
          الْمَنْظَرِ، وَسُوءِ الْمُنْقَلَبِ فِي الْمَالِ وَالْأَهْلِ.
        meaning: >-
          Allah is the Greatest, Allah is the Greatest, Allah is the Greatest. “Glory be to Him who
          has put this at our service, when we could not have mastered it ourselves, and to our Lord
          we shall surely return.” O Allah, on this journey of ours we ask You for righteousness and
          piety, and for deeds that please You. O Allah, make this journey of ours easy for us and
          fold up its distance for us. O Allah, You are the Companion on the journey and the
          Guardian of the family left behind. O Allah, I seek refuge in You from the hardship of
          travel, from sights that bring sorrow, and from returning to misfortune in wealth and
          family.
      - id: 2072
        role: conditional
        text: >-
          آيِبُونَ، تَائِبُونَ، عَابِدُونَ، لِرَبِّنَا حَامِدُونَ.
        meaning: >-
          We are returning, repenting, worshipping, and praising our Lord.
        note:
          ar: >-
            يقول المسافر كلمات دعاء السفر، وإذا رجع قالهن وزاد فيهن:
          en: >-
            On the way back, say the supplication for setting out on a journey and add these
            words.
