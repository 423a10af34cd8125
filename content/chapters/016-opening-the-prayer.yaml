id: 16
title:
  ar: دعاء الاستفتاح
  en: Opening the prayer
topics: [prayer]
keywords:
  ar: [استفتاح الصلاة, افتتاح الصلاة, بداية الصلاة, أول الصلاة, تكبيرة الإحرام, قبل الفاتحة, قيام الليل, التهجد]
  en: [starting the prayer, beginning of salah, opening supplication, first takbir, before al-Fatihah, night prayer]
  latin: [istiftah, iftitah, thana, sana, subhanaka, namaz shuru karne ki dua, takbir tahrima, tahajjud, qiyam al-layl]
entries:
  - number: 27
    sources: [Bukhari 744, Muslim 598]
    items:
      - id: 271
        role: alternative
        text: >-
          اللَّهُمَّ بَاعِدْ بَيْنِي وَبَيْنَ خَطَايَايَ كَمَا بَاعَدْتَ بَيْنَ الْمَشْرِقِ وَالْمَغْرِبِ، اللَّهُمَّ نَقِّنِي مِنْ خَطَايَايَ كَمَا يُنَقَّى الثَّوْبُ الْأَبْيَضُ مِنَ الدَّنَسِ، اللَّهُمَّ اغْسِلْنِي مِنْ خَطَايَايَ بِالثَّلْجِ وَالْمَاءِ وَالْبَرَدِ.
        meaning: >-
          O Allah, set me as far from my sins as You have set the east from the west. O Allah, cleanse me of my sins as a white garment is cleansed of dirt. O Allah, wash me of my sins with snow, water and hail.
  - number: 28
    sources: [Muslim 399, Abu Dawud 775]
    items:
      - id: 281
        role: alternative
        aliases: [دعاء الثناء, thana, sana, subhanaka]
        text: >-
          سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، وَتَبَارَكَ اسْمُكَ، وَتَعَالَى جَدُّكَ، وَلَا إِلَهَ غَيْرُكَ.
        meaning: >-
          Glory and praise be to You, O Allah. Your name is blessed, Your majesty is exalted, and there is no god other than You.
  - number: 29
    sources: [Muslim 771]
    items:
      - id: 291
        role: alternative
        aliases: [دعاء التوجه, tawajjuh, wajjahtu]
        text: >-
          وَجَّهْتُ وَجْهِيَ لِلَّذِي فَطَرَ السَّمَاوَاتِ وَالْأَرْضَ حَنِيفًا وَمَا أَنَا مِنَ الْمُشْرِكِينَ، إِنَّ صَلَاتِي وَنُسُكِي وَمَحْيَايَ وَمَمَاتِي لِلَّهِ رَبِّ الْعَالَمِينَ، لَا شَرِيكَ لَهُ، وَبِذَلِكَ أُمِرْتُ وَأَنَا مِنَ الْمُسْلِمِينَ. اللَّهُمَّ أَنْتَ الْمَلِكُ لَا إِلَهَ إِلَّا أَنْتَ، أَنْتَ رَبِّي وَأَنَا عَبْدُكَ، ظَلَمْتُ نَفْسِي وَاعْتَرَفْتُ بِذَنْبِي، فَاغْفِرْ لِي ذُنُوبِي جَمِيعًا، إِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ، وَاهْدِنِي لِأَحْسَنِ الْأَخْلَاقِ، لَا يَهْدِي لِأَحْسَنِهَا إِلَّا أَنْتَ، وَاصْرِفْ عَنِّي سَيِّئَهَا، لَا يَصْرِفُ عَنِّي سَيِّئَهَا إِلَّا أَنْتَ، لَبَّيْكَ وَسَعْدَيْكَ، وَالْخَيْرُ كُلُّهُ بِيَدَيْكَ، وَالشَّرُّ لَيْسَ إِلَيْكَ، أَنَا بِكَ وَإِلَيْكَ، تَبَارَكْتَ وَتَعَالَيْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ.
        meaning: >-
          I have turned my face to the One who brought the heavens and the earth into being,
          upright in faith, and I am not one of those who set up partners with Him. Truly, my
          prayer, my rites, my living and my dying are for Allah, Lord of the worlds, who has no
          partner. This is what I have been commanded, and I am one of the Muslims. O Allah, You
          are the King; there is no god but You. You are my Lord and I am Your servant. I have
          wronged myself and I admit my sin, so forgive me all my sins, for no one forgives sins
          but You. Guide me to the best traits of character, for no one guides to the best of them
          but You; and turn the bad ones away from me, for no one turns the bad ones away from me
          but You. Here I am at Your call, ever ready to serve You. All good is in Your two hands,
          and evil is not ascribed to You. I exist through You, and to You I return. You are
          blessed and exalted. I ask Your forgiveness and turn to You in repentance.
  - number: 30
    sources: [Muslim 770]
    items:
      - id: 301
        role: alternative
        text: >-
          اللَّهُمَّ رَبَّ جِبْرَائِيلَ وَمِيكَائِيلَ وَإِسْرَافِيلَ، فَاطِرَ السَّمَاوَاتِ وَالْأَرْضِ، عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، أَنْتَ تَحْكُمُ بَيْنَ عِبَادِكَ فِيمَا كَانُوا فِيهِ يَخْتَلِفُونَ، اهْدِنِي لِمَا اخْتُلِفَ فِيهِ مِنَ الْحَقِّ بِإِذْنِكَ، إِنَّكَ تَهْدِي مَنْ تَشَاءُ إِلَى صِرَاطٍ مُسْتَقِيمٍ.
        meaning: >-
          O Allah, Lord of Jibril, Mika’il and Israfil, Originator of the heavens and the earth,
          Knower of the unseen and the seen, You judge between Your servants in the matters over
          which they used to differ. By Your leave, guide me to the truth over which people have
          differed. Truly, You guide whom You will to a straight path.
  - number: 31
    sources: [Abu Dawud 764, Ibn Majah 807]
    items:
      - id: 311
        role: alternative
        repeat: 3
        text: >-
          اللَّهُ أَكْبَرُ كَبِيرًا.
        meaning: >-
          Allah is the Greatest, great indeed.
        note:
          ar: >-
            الجزء الأول من استفتاح واحد من أربعة أجزاء.
          en: >-
            The first of four parts that make one opening.
      - id: 312
        role: alternative
        repeat: 3
        text: >-
          وَالْحَمْدُ لِلَّهِ كَثِيرًا.
        meaning: >-
          And all praise is for Allah, in abundance.
        note:
          ar: >-
            الجزء الثاني من استفتاح واحد من أربعة أجزاء.
          en: >-
            The second of four parts that make one opening.
      - id: 313
        role: alternative
        repeat: 3
        text: >-
          وَسُبْحَانَ اللَّهِ بُكْرَةً وَأَصِيلًا.
        meaning: >-
          And glory be to Allah, at the start of the day and at its close.
        note:
          ar: >-
            الجزء الثالث من استفتاح واحد من أربعة أجزاء.
          en: >-
            The third of four parts that make one opening.
      - id: 314
        role: alternative
        text: >-
          أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ، مِنْ نَفْخِهِ وَنَفْثِهِ وَهَمْزِهِ.
        meaning: >-
          I seek refuge in Allah from Satan: from his puffing, his spitting and his prodding.
        note:
          ar: >-
            الجزء الأخير من استفتاح واحد من أربعة أجزاء. وفي رواية أبي داود أن نفخه الكبر، ونفثه
            الشعر، وهمزه الموتة، وهي الجنون.
          en: >-
            The last of four parts that make one opening. Abu Dawud’s narration explains Satan’s
            puffing as pride, his spitting as poetry and his prodding as madness.
  - number: 32
    sources: [Bukhari 1120, Muslim 769]
    items:
      - id: 321
        role: alternative
        aliases: [دعاء التهجد, دعاء قيام الليل, tahajjud dua]
        text: >-
          اللَّهُمَّ لَكَ الْحَمْدُ، أَنْتَ نُورُ السَّمَاوَاتِ وَالْأَرْضِ وَمَنْ فِيهِنَّ، وَلَكَ الْحَمْدُ، أَنْتَ قَيِّمُ السَّمَاوَاتِ وَالْأَرْضِ وَمَنْ فِيهِنَّ، وَلَكَ الْحَمْدُ، أَنْتَ رَبُّ السَّمَاوَاتِ وَالْأَرْضِ وَمَنْ فِيهِنَّ، وَلَكَ الْحَمْدُ، لَكَ مُلْكُ السَّمَاوَاتِ وَالْأَرْضِ وَمَنْ فِيهِنَّ، وَلَكَ الْحَمْدُ، أَنْتَ مَلِكُ السَّمَاوَاتِ وَالْأَرْضِ، وَلَكَ الْحَمْدُ، أَنْتَ الْحَقُّ، وَوَعْدُكَ الْحَقُّ، وَقَوْلُكَ الْحَقُّ، وَلِقَاؤُكَ الْحَقُّ، وَالْجَنَّةُ حَقٌّ، وَالنَّارُ حَقٌّ، وَالنَّبِيُّونَ حَقٌّ، وَمُحَمَّدٌ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ حَقٌّ، وَالسَّاعَةُ حَقٌّ. اللَّهُمَّ لَكَ أَسْلَمْتُ، وَعَلَيْكَ تَوَكَّلْتُ، وَبِكَ آمَنْتُ، وَإِلَيْكَ أَنَبْتُ، وَبِكَ خَاصَمْتُ، وَإِلَيْكَ حَاكَمْتُ، فَاغْفِرْ لِي مَا قَدَّمْتُ وَمَا أَخَّرْتُ، وَمَا أَسْرَرْتُ وَمَا أَعْلَنْتُ، وَمَا أَنْتَ أَعْلَمُ بِهِ مِنِّي، أَنْتَ الْمُقَدِّمُ وَأَنْتَ الْمُؤَخِّرُ، لَا إِلَهَ إِلَّا أَنْتَ، أَنْتَ إِلَهِي لَا إِلَهَ إِلَّا أَنْتَ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ.
        meaning: >-
          O Allah, all praise is Yours: You are the Light of the heavens and the earth and all who are in them. All praise is Yours: You are the Sustainer of the heavens and the earth and all who are in them. All praise is Yours: You are the Lord of the heavens and the earth and all who are in them. All praise is Yours: Yours is the dominion of the heavens and the earth and all who are in them. All praise is Yours: You are the King of the heavens and the earth. All praise is Yours: You are the Truth, Your promise is the truth, Your word is the truth and the meeting with You is the truth. Paradise is true, the Fire is true, the prophets are true, Muhammad (peace and blessings be upon him) is true and the Hour is true. O Allah, to You I submit, in You I put my trust, in You I believe and to You I turn back. With Your help I contend, and to You I come for judgement. So forgive me what I have done earlier and later, what I have hidden and what I have done openly, and what You know better than I do. You are the One who brings forward and You are the One who puts back; there is no god but You. You are my God; there is no god but You. And there is no power and no strength except through Allah.
        note:
          ar: كان النبي صلى الله عليه وسلم يقوله إذا قام من الليل يتهجد.
          en: The Prophet (peace and blessings be upon him) said this when he rose at night to pray tahajjud.
