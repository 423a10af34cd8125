id: 26
title:
  ar: دعاء صلاة الاستخارة
  en: Istikhara, the prayer for guidance
topics: [prayer]
keywords:
  ar: [استخارة, أستخير, اتخاذ قرار, الحيرة, محتار, التردد, الاختيار بين أمرين, طلب الخيرة, المشورة, قبل الخطوبة]
  en: [making a decision, deciding, choice, choosing, undecided, confused, seeking guidance, job offer, considering a proposal]
  latin: [istikhara, istikharah, istekhara, estekhara, salat al istikhara, salatul istikhara, istikhare ki dua, namaz e istikhara, faisla]
entries:
  - number: 74
    # omitted, wording: the narrator's alternative (أو قال: عاجله وآجله) is not recited, so both occurrences are given in the note.
    sources: [Bukhari 6382]
    items:
      - id: 741
        name: { ar: دعاء الاستخارة, en: Dua al-Istikhara }
        text: >-
          اللَّهُمَّ إِنِّي أَسْتَخِيرُكَ بِعِلْمِكَ، وَأَسْتَقْدِرُكَ بِقُدْرَتِكَ، وَأَسْأَلُكَ مِنْ فَضْلِكَ الْعَظِيمِ، فَإِنَّكَ تَقْدِرُ وَلَا أَقْدِرُ، وَتَعْلَمُ وَلَا أَعْلَمُ، وَأَنْتَ عَلَّامُ الْغُيُوبِ، اللَّهُمَّ إِنْ كُنْتَ تَعْلَمُ أَنَّ هَذَا الْأَمْرَ [وَيُسَمِّي حَاجَتَهُ|name your need] خَيْرٌ لِي فِي دِينِي وَمَعَاشِي وَعَاقِبَةِ أَمْرِي، فَاقْدُرْهُ لِي وَيَسِّرْهُ لِي، ثُمَّ بَارِكْ لِي فِيهِ، وَإِنْ كُنْتَ تَعْلَمُ أَنَّ هَذَا الْأَمْرَ شَرٌّ لِي فِي دِينِي وَمَعَاشِي وَعَاقِبَةِ أَمْرِي، فَاصْرِفْهُ عَنِّي وَاصْرِفْنِي عَنْهُ، وَاقْدُرْ لِيَ الْخَيْرَ حَيْثُ كَانَ، ثُمَّ أَرْضِنِي بِهِ.
        meaning: >-
          O Allah, I ask You to choose what is best for me by Your knowledge, I ask You for ability by Your power, and I ask You for some of Your immense bounty. For You have power and I do not, You know and I do not, and You are the Knower of all that is unseen. O Allah, if You know that this matter [name your need] is good for me in my religion, my livelihood and the outcome of my affairs, then decree it for me, make it easy for me, and then bless me in it. And if You know that this matter is bad for me in my religion, my livelihood and the outcome of my affairs, then turn it away from me and turn me away from it, decree for me what is good wherever it may be, and then make me content with it.
        note:
          ar: >-
            قال جابر بن عبد الله رضي الله عنهما: كان رسول الله صلى الله عليه وسلم يعلمنا الاستخارة في الأمور كلها كما يعلمنا السورة من القرآن، يقول: «إذا هم أحدكم بالأمر فليركع ركعتين من غير الفريضة، ثم ليقل» هذا الدعاء. وشك الراوي عند «وعاقبة أمري» في الموضعين، فقال: أو قال: «عَاجِلِهِ وَآجِلِهِ».
          en: >-
            Jabir ibn Abdullah (may Allah be pleased with him and his father) said: Allah’s Messenger (peace and blessings be upon him) used to teach us istikhara in all matters, just as he taught us a surah of the Qur’an. He would say, “When one of you intends to do something, let him pray two rak’ahs other than the obligatory prayer, then say” these words. At “the outcome of my affairs”, both times, the narrator adds that the words may have been “in the short term and the long term”.
        virtue:
          ar: >-
            قال المؤلف: وما ندم من استخار الخالق، وشاور المخلوقين المؤمنين، وتثبت في أمره. واستشهد
            بالآية ١٥٩ من سورة آل عمران، وفيها الأمر بالمشاورة، ثم بالتوكل على الله عند العزم.
          en: >-
            The compiler adds that no one regrets asking the Creator for guidance, consulting
            fellow believers and weighing the matter with care. He cites Qur’an 3:159, which
            commands consultation, and then trust in Allah once the decision is made.
