id: 1
title:
  ar: أذكار الاستيقاظ من النوم
  en: Waking up
topics: [daily]
keywords:
  ar: [الصحيان, صحيت من النوم, القيام من النوم, استيقظت, اليقظة, الاستيقاظ في الليل, لما أصحى, النهوض من الفراش, المنبه, سو کر اٹھنے کی دعا]
  en: [wake up, woke up, getting up, awake, after sleep, getting out of bed, waking at night, alarm clock]
  latin: [istiqaz, istiqadh, so kar uthne ki dua, neend se uthne ki dua, jagne ki dua, bedar hone ki dua]
entries:
  - number: 1
    sources: [Bukhari 6314, Muslim 2711]
    items:
      - id: 11
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا، وَإِلَيْهِ النُّشُورُ.
        meaning: >-
          All praise is for Allah, who has brought us to life after causing us to die, and to Him is the resurrection.
  - number: 2
    sources: [Bukhari 1154]
    items:
      - id: 21
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ الْعَلِيِّ الْعَظِيمِ، رَبِّ اغْفِرْ لِي.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the
          praise, and He has power over all things. Glory be to Allah, all praise is for Allah,
          there is no god but Allah, and Allah is the Greatest. There is no power and no strength
          except through Allah, the Most High, the Magnificent. My Lord, forgive me.
        note:
          ar: يقوله إذا استيقظ من الليل.
          en: Said on waking during the night.
        virtue:
          ar: من قاله غفر له، وإن دعا استجيب له، وإن قام فتوضأ وصلى قبلت صلاته.
          en: Whoever says this is forgiven. If they then supplicate they are answered, and if they get up, perform wudu and pray, their prayer is accepted.
  - number: 3
    sources: [Tirmidhi 3401]
    items:
      - id: 31
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي فِي جَسَدِي، وَرَدَّ عَلَيَّ رُوحِي، وَأَذِنَ لِي بِذِكْرِهِ.
        meaning: >-
          All praise is for Allah, who has kept me well in my body, given my soul back to me and allowed me to remember Him.
  - number: 4
    sources: [Bukhari 4569, Muslim 256]
    items:
      - id: 41
        name: { ar: خواتيم سورة آل عمران, en: The closing verses of Al Imran }
        aliases: [أواخر آل عمران, آخر سورة آل عمران, last verses of al imran, aal e imran, ali imran]
        text: <3:190-200>
        meaning: <3:190-200>
