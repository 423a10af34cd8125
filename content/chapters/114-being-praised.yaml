id: 114
title:
  ar: ما يقول المسلم إذا زكي
  en: When you are praised
topics: [people]
keywords:
  ar: [إذا مدحني أحد, عند سماع المدح, ثناء الناس, التزكية, التواضع, العجب, الغرور]
  en: [receiving a compliment, someone praises me, being complimented, humility, staying humble, vanity]
  latin: [la tuakhidhni, tazkiyah, tawadu, apni tareef sun kar, tarif sunne ki dua]
entries:
  - number: 232
    sources: [al-Adab al-Mufrad 761]
    items:
      - id: 2321
        text: >-
          اللَّهُمَّ لَا تُؤَاخِذْنِي بِمَا يَقُولُونَ، وَاغْفِرْ لِي مَا لَا يَعْلَمُونَ، وَاجْعَلْنِي خَيْرًا مِمَّا يَظُنُّونَ.
        meaning: >-
          O Allah, do not hold what they say against me, forgive me for what they do not know, and
          make me better than they think.
        note:
          ar: >-
            من دعاء أحد الصحابة رضي الله عنهم إذا زكي. والجملة الأخيرة زيادة ليست في رواية الأدب
            المفرد.
          en: >-
            These are the words of a Companion (may Allah be pleased with him), said on being
            praised. The last clause is an addition that al-Adab al-Mufrad’s narration does not
            have.
