id: 108
title:
  ar: إفشاء السلام
  en: Spreading the greeting of peace
topics: [people]
keywords:
  ar: [السلام عليكم, التحية, تحية الإسلام, إلقاء السلام, فضل السلام, نشر السلام, المحبة, لقاء الناس]
  en: [greeting, saying hello, meeting people, peace be upon you, greeting strangers, loving one another, feeding people]
  latin: [salam, salaam, assalamu alaikum, ifsha as-salam, afshus salam, salam karna, salam ki fazilat]
entries:
  - number: 224
    sources: [Muslim 54]
    items:
      - id: 2241
        kind: guidance
        text: >-
          قَالَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «لَا تَدْخُلُوا الْجَنَّةَ حَتَّى تُؤْمِنُوا، وَلَا تُؤْمِنُوا حَتَّى
          تَحَابُّوا، أَوَلَا أَدُلُّكُمْ عَلَى شَيْءٍ إِذَا فَعَلْتُمُوهُ تَحَابَبْتُمْ؟ أَفْشُوا السَّلَامَ بَيْنَكُمْ».
        meaning: >-
          The Messenger of Allah (peace and blessings be upon him) said: “You will not enter
          Paradise until you believe, and you will not believe until you love one another. Shall I
          not point you to something that, if you do it, will make you love one another? Spread
          the greeting of peace among yourselves.”
  - number: 225
    sources: ['Bukhari, heading before 28']
    uncheckedSources: ['Bukhari, heading before 28']
    items:
      - id: 2251
        kind: guidance
        text: >-
          «ثَلَاثٌ مَنْ جَمَعَهُنَّ فَقَدْ جَمَعَ الْإِيمَانَ: الْإِنْصَافُ مِنْ نَفْسِكَ، وَبَذْلُ السَّلَامِ لِلْعَالَمِ، وَالْإِنْفَاقُ
          مِنَ الْإِقْتَارِ».
        meaning: >-
          “Whoever gathers three things has gathered faith: being fair even against yourself,
          offering the greeting of peace to everyone, and giving when you have little.”
        note:
          ar: من كلام الصحابي عمار بن ياسر رضي الله عنه.
          en: >-
            These are the words of the Companion Ammar ibn Yasir (may Allah be pleased with him).
  - number: 226
    sources: [Bukhari 12, Muslim 39]
    items:
      - id: 2261
        kind: guidance
        text: >-
          عَنْ عَبْدِ اللَّهِ بْنِ عُمَرَ رَضِيَ اللَّهُ عَنْهُمَا: أَنَّ رَجُلًا سَأَلَ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: أَيُّ
          الْإِسْلَامِ خَيْرٌ؟ قَالَ: «تُطْعِمُ الطَّعَامَ، وَتَقْرَأُ السَّلَامَ عَلَى مَنْ عَرَفْتَ وَمَنْ لَمْ تَعْرِفْ».
        meaning: >-
          Abdullah ibn Umar (may Allah be pleased with them both) related that a man asked the
          Prophet (peace and blessings be upon him), “What is best in Islam?” He said: “That you
          give food, and that you say the greeting of peace to those you know and those you do not
          know.”
        note:
          ar: راوي الحديث عند البخاري ومسلم هو عبد الله بن عمرو رضي الله عنهما.
          en: Bukhari and Muslim give the narrator’s name as Abdullah ibn Amr.
