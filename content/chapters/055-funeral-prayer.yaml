id: 55
title:
  ar: الدعاء للميت في الصلاة عليه
  en: For the dead in the funeral prayer
topics: [sickness, prayer]
keywords:
  ar: [صلاة الجنازة, دعاء الجنازة, الصلاة على الميت, المتوفى, المتوفاة, الترحم على الميت, المرحوم, الموتى, وفاة, نماز جنازہ]
  en: [funeral, deceased, death, someone who died, passed away, forgiveness for the dead, mercy for the dead, late father, late mother]
  latin: [janazah, janaza, salatul janazah, namaz e janaza, janaze ki dua, mayyit, mayyat ki dua, maghfirat ki dua, marhoom, jenazah]
entries:
  - number: 156
    sources: [Muslim 963]
    items:
      - id: 1561
        aliases: [allahummaghfir lahu warhamhu, allahummaghfir laha warhamha]
        text: >-
          اللَّهُمَّ اغْفِرْ لَهُ وَارْحَمْهُ، وَعَافِهِ، وَاعْفُ عَنْهُ، وَأَكْرِمْ نُزُلَهُ، وَوَسِّعْ مُدْخَلَهُ، وَاغْسِلْهُ بِالْمَاءِ
          وَالثَّلْجِ وَالْبَرَدِ، وَنَقِّهِ مِنَ الْخَطَايَا كَمَا نَقَّيْتَ الثَّوْبَ الْأَبْيَضَ مِنَ الدَّنَسِ، وَأَبْدِلْهُ دَارًا
          خَيْرًا مِنْ دَارِهِ، وَأَهْلًا خَيْرًا مِنْ أَهْلِهِ، وَزَوْجًا خَيْرًا مِنْ زَوْجِهِ، وَأَدْخِلْهُ الْجَنَّةَ، وَأَعِذْهُ مِنْ
          عَذَابِ الْقَبْرِ وَعَذَابِ النَّارِ.
        meaning: >-
          O Allah, forgive him and have mercy on him, keep him safe and pardon him. Give him an
          honoured welcome and make wide the place he enters. Wash him with water, snow and hail,
          and cleanse him of sins as You have cleansed a white garment of dirt. Give him in
          exchange a home better than his home, a family better than his family and a spouse
          better than his spouse. Admit him to Paradise, and give him refuge from the punishment
          of the grave and the punishment of the Fire.
        note:
          ar: >-
            للمرأة تؤنث الضمائر: «اللَّهُمَّ اغْفِرْ لَهَا وَارْحَمْهَا، وَعَافِهَا، وَاعْفُ
            عَنْهَا»، وهكذا.
          en: >-
            For a woman the endings “-hu”, “-hi” and “-h” (him, his) become “-hā” (her): “lahā warḥamhā,
            waʿāfihā, waʿfu ʿanhā”, and so on.
  - number: 157
    sources: [Abu Dawud 3201, Tirmidhi 1024]
    items:
      - id: 1571
        aliases: [allahummaghfir lihayyina wa mayyitina]
        text: >-
          اللَّهُمَّ اغْفِرْ لِحَيِّنَا وَمَيِّتِنَا، وَشَاهِدِنَا وَغَائِبِنَا، وَصَغِيرِنَا وَكَبِيرِنَا، وَذَكَرِنَا وَأُنْثَانَا،
          اللَّهُمَّ مَنْ أَحْيَيْتَهُ مِنَّا فَأَحْيِهِ عَلَى الْإِسْلَامِ، وَمَنْ تَوَفَّيْتَهُ مِنَّا فَتَوَفَّهُ عَلَى الْإِيمَانِ،
          اللَّهُمَّ لَا تَحْرِمْنَا أَجْرَهُ، وَلَا تُضِلَّنَا بَعْدَهُ.
        meaning: >-
          O Allah, forgive our living and our dead, those of us present and those absent, our young
          and our old, our males and our females. O Allah, whomever of us You keep alive, let him
          live in Islam, and whomever of us You take in death, let him die in faith. O Allah, do not
          deny us the reward for him, and do not let us go astray after him.
        note:
          ar: >-
            للمرأة يؤنث الضميران الأخيران: «لَا تَحْرِمْنَا أَجْرَهَا، وَلَا تُضِلَّنَا بَعْدَهَا».
          en: >-
            For a woman the last two pronouns are feminine: “ajrahā” (the reward for her) and
            “baʿdahā” (after her).
  - number: 158
    sources: [Abu Dawud 3202, Ibn Majah 1499]
    items:
      - id: 1581
        text: >-
          اللَّهُمَّ إِنَّ [فُلَانَ بْنَ فُلَانٍ|name, son of name] فِي ذِمَّتِكَ، وَحَبْلِ جِوَارِكَ، فَقِهِ مِنْ فِتْنَةِ الْقَبْرِ
          وَعَذَابِ النَّارِ، وَأَنْتَ أَهْلُ الْوَفَاءِ وَالْحَقِّ، فَاغْفِرْ لَهُ وَارْحَمْهُ، إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ.
        meaning: >-
          O Allah, [name, son of name] is in Your care and within the bond of Your protection, so
          shield him from the trial of the grave and the punishment of the Fire. Faithfulness and
          truth are Yours, so forgive him and have mercy on him. You are indeed the Most Forgiving,
          the Most Merciful.
        note:
          ar: >-
            يذكر اسم الميت واسم أبيه. وللمرأة يقال: «فُلَانَةَ بِنْتَ فُلَانٍ»، «فَقِهَا»،
            «فَاغْفِرْ لَهَا وَارْحَمْهَا».
          en: >-
            Say the man’s name, then “ibna” (son of) and his father’s name. For a woman say “binta”
            (daughter of), and the pronouns are feminine: “faqihā”, “faghfir lahā warḥamhā”.
  - number: 159
    sources: [Hakim 1/359]
    uncheckedSources: [Hakim 1/359]
    items:
      - id: 1591
        text: >-
          اللَّهُمَّ عَبْدُكَ وَابْنُ أَمَتِكَ احْتَاجَ إِلَى رَحْمَتِكَ، وَأَنْتَ غَنِيٌّ عَنْ عَذَابِهِ، إِنْ كَانَ مُحْسِنًا فَزِدْ فِي
          حَسَنَاتِهِ، وَإِنْ كَانَ مُسِيئًا فَتَجَاوَزْ عَنْهُ.
        meaning: >-
          O Allah, Your servant, the son of Your maidservant, is in need of Your mercy, and You have
          no need to punish him. If he did good, add to his good deeds, and if he did wrong, pardon
          him.
        note:
          ar: >-
            للمرأة يقال بالتأنيث: «اللَّهُمَّ أَمَتُكَ وَابْنَةُ أَمَتِكَ احْتَاجَتْ إِلَى
            رَحْمَتِكَ، وَأَنْتَ غَنِيٌّ عَنْ عَذَابِهَا، إِنْ كَانَتْ مُحْسِنَةً فَزِدْ فِي
            حَسَنَاتِهَا، وَإِنْ كَانَتْ مُسِيئَةً فَتَجَاوَزْ عَنْهَا».
          en: >-
            For a woman the words are feminine: “Allāhumma amatuka wabnatu amatika ḥtājat ilā
            raḥmatik, waʾanta ghaniyyun ʿan ʿadhābihā, in kānat muḥsinatan fazid fī ḥasanātihā,
            waʾin kānat musīʾatan fatajāwaz ʿanhā”.
