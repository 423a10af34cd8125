id: 68
title:
  ar: الدعاء عند إفطار الصائم
  en: Breaking the fast
topics: [food]
keywords:
  ar: [دعاء الإفطار, الفطور, رمضان, الصيام, الصوم, عند الفطر, فك الصيام, روزہ کھولنے کی دعا]
  en: [break fast, fasting, Ramadan, opening the fast, end of the fast, sunset meal]
  latin: [iftar, iftari, iftaar, roza kholne ki dua, roza, ramzan, sawm, buka puasa]
entries:
  - number: 176
    sources: [Abu Dawud 2357]
    items:
      - id: 1761
        aliases: [dhahaba al zama, zahabaz zamau]
        text: >-
          ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ.
        meaning: >-
          The thirst has gone, the veins are moist again, and the reward is assured, if Allah wills.
  - number: 177
    sources: [Ibn Majah 1753]
    items:
      - id: 1771
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ بِرَحْمَتِكَ الَّتِي وَسِعَتْ كُلَّ شَيْءٍ أَنْ تَغْفِرَ لِي.
        meaning: >-
          O Allah, I ask You, by Your mercy that embraces all things, to forgive me.
        note:
          ar: من دعاء عبد الله بن عمرو رضي الله عنهما عند فطره.
          en: >-
            The Companion Abdullah ibn Amr (may Allah be pleased with him and his father) said this
            on breaking his fast.
