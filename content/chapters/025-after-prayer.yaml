id: 25
title:
  ar: الأذكار بعد السلام من الصلاة
  en: Remembrances after the prayer
topics: [prayer, daily]
keywords:
  ar: [أذكار بعد الصلاة, أذكار الصلاة, دبر كل صلاة, ختم الصلاة, ختام الصلاة, عقب الصلاة, بعد الفريضة, الصلاة المكتوبة, التسبيح بعد الصلاة, بعد الفجر والظهر والعصر والمغرب والعشاء, نماز کے بعد]
  en: [after prayer, after praying, finished praying, end of prayer, post prayer, obligatory prayer, five daily prayers, prayer beads]
  latin: [adhkar after salah, azkar baad salat, dhikr after fard, after salam, after namaz, namaz ke baad ki dua, farz namaz ke baad, tasbih, tasbeeh, after fajr dhuhr asr maghrib isha]
entries:
  - number: 66
    sources: [Muslim 591]
    items:
      - id: 661
        repeat: 3
        text: >-
          أَسْتَغْفِرُ اللَّهَ.
        meaning: >-
          I ask Allah for forgiveness.
      - id: 662
        text: >-
          اللَّهُمَّ أَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ.
        meaning: >-
          O Allah, You are Peace, and from You comes peace. Blessed are You, O Possessor of majesty and honour.
  - number: 67
    sources: [Bukhari 844, Muslim 593, Bukhari 6473]
    items:
      - id: 671
        repeat: 3
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things.
      - id: 672
        sources: [Bukhari 844, Muslim 593]
        text: >-
          اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ.
        meaning: >-
          O Allah, no one can withhold what You give, no one can give what You withhold, and no
          one’s fortune can avail them against You.
  - number: 68
    sources: [Muslim 594]
    items:
      - id: 681
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ، لَا إِلَهَ إِلَّا اللَّهُ، وَلَا نَعْبُدُ إِلَّا إِيَّاهُ، لَهُ النِّعْمَةُ وَلَهُ الْفَضْلُ وَلَهُ الثَّنَاءُ الْحَسَنُ، لَا إِلَهَ إِلَّا اللَّهُ مُخْلِصِينَ لَهُ الدِّينَ وَلَوْ كَرِهَ الْكَافِرُونَ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things. There is no power and no strength except through Allah. There is no god but Allah, and we worship none but Him. His is the blessing, His is the bounty, and His is the beautiful praise. There is no god but Allah; we devote our religion sincerely to Him, even if the disbelievers dislike it.
  - number: 69
    sources: [Muslim 597]
    items:
      - id: 691
        repeat: 33
        text: >-
          سُبْحَانَ اللَّهِ.
        meaning: >-
          Glory be to Allah.
      - id: 692
        repeat: 33
        text: >-
          الْحَمْدُ لِلَّهِ.
        meaning: >-
          All praise is for Allah.
      - id: 693
        repeat: 33
        text: >-
          اللَّهُ أَكْبَرُ.
        meaning: >-
          Allah is the Greatest.
      - id: 694
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things.
        note:
          ar: يقولها تمام المائة بعد التسبيح والتحميد والتكبير.
          en: Said after Subhan Allah, Alhamdu lillah and Allahu akbar, to complete the hundred.
        virtue:
          ar: من قال هذا التسبيح والتحميد والتكبير والتهليل دبر كل صلاة غفرت خطاياه وإن كانت مثل زبد البحر.
          en: Whoever says all four parts of this remembrance after every prayer is forgiven their sins, even if they are like the foam of the sea.
  - number: 70
    sources: [Abu Dawud 1523, Tirmidhi 2903]
    items:
      - id: 701
        name: { ar: سورة الإخلاص, en: Surat al-Ikhlas }
        aliases: [qul huwallahu ahad, surah ikhlas, three quls, المعوذات]
        text: <112>
        meaning: <112>
        note:
          ar: تقرأ بعد كل صلاة. وفي بعض طبعات الكتاب أنها تقرأ ثلاث مرات بعد الفجر والمغرب.
          en: Recited after every prayer. Some printings of the book have it three times after Fajr and Maghrib.
      - id: 702
        name: { ar: سورة الفلق, en: Surat al-Falaq }
        aliases: [surah falaq, three quls, muawwidhatayn, المعوذات, المعوذتين]
        text: <113>
        meaning: <113>
        note:
          ar: تقرأ بعد كل صلاة. وفي بعض طبعات الكتاب أنها تقرأ ثلاث مرات بعد الفجر والمغرب.
          en: Recited after every prayer. Some printings of the book have it three times after Fajr and Maghrib.
      - id: 703
        name: { ar: سورة الناس, en: Surat an-Nas }
        aliases: [surah nas, three quls, muawwidhatayn, المعوذات, المعوذتين]
        text: <114>
        meaning: <114>
        note:
          ar: تقرأ بعد كل صلاة. وفي بعض طبعات الكتاب أنها تقرأ ثلاث مرات بعد الفجر والمغرب.
          en: Recited after every prayer. Some printings of the book have it three times after Fajr and Maghrib.
  - number: 71
    sources: [Amal al-Yawm (Nasa'i) 100]
    uncheckedSources: [Amal al-Yawm (Nasa'i) 100]
    items:
      - id: 711
        name: { ar: آية الكرسي, en: Ayat al-Kursi }
        aliases: [ayatul kursi, ayat ul kursi, throne verse, verse of the footstool]
        text: <2:255>
        meaning: <2:255>
        note:
          ar: تقرأ عقب كل صلاة.
          en: Recited after every prayer.
        virtue:
          ar: من قرأها دبر كل صلاة لم يمنعه من دخول الجنة إلا الموت.
          en: Only death stands between Paradise and the one who recites it after every prayer.
  - number: 72
    sources: [Tirmidhi 3474, Ahmad 17990]
    uncheckedSources: [Ahmad 17990]
    items:
      - id: 721
        occasions: [fajr, maghrib]
        repeat: 10
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، يُحْيِي وَيُمِيتُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the praise. He gives life and causes death, and He has power over all things.
        note:
          ar: يقولها بعد صلاة المغرب والصبح.
          en: Said after the Maghrib and Fajr prayers.
  - number: 73
    sources: [Ibn Majah 925]
    items:
      - id: 731
        occasions: [fajr]
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا.
        meaning: >-
          O Allah, I ask You for beneficial knowledge, wholesome provision and deeds that are accepted.
        note:
          ar: يقولها بعد السلام من صلاة الفجر.
          en: Said after the closing salam of the Fajr prayer.
