id: 34
title:
  ar: دعاء الهم والحزن
  en: Worry and grief
topics: [distress]
keywords:
  ar: [القلق, الاكتئاب, ضيق الصدر, الضيقة, الغم, التوتر, حزين, مهموم, زعلان, تفريج الهم, راحة البال, الكسل, مخنوق, البكاء, پریشانی کی دعا]
  en: [anxiety, anxious, worried, sad, sadness, sorrow, depression, depressed, stress, overthinking, heartbroken, peace of mind, crying]
  latin: [hamm, huzn, gham, pareshani ki dua, tension ki dua, udasi, fikr, bechaini, dil ka sukoon]
entries:
  - number: 120
    sources: [Ahmad 3712]
    uncheckedSources: [Ahmad 3712]
    items:
      - id: 1201
        text: >-
          اللَّهُمَّ إِنِّي عَبْدُكَ، ابْنُ عَبْدِكَ، ابْنُ أَمَتِكَ، نَاصِيَتِي بِيَدِكَ، مَاضٍ فِيَّ حُكْمُكَ، عَدْلٌ فِيَّ قَضَاؤُكَ، أَسْأَلُكَ بِكُلِّ اسْمٍ هُوَ لَكَ، سَمَّيْتَ بِهِ نَفْسَكَ، أَوْ أَنْزَلْتَهُ فِي كِتَابِكَ، أَوْ عَلَّمْتَهُ أَحَدًا مِنْ خَلْقِكَ، أَوِ اسْتَأْثَرْتَ بِهِ فِي عِلْمِ الْغَيْبِ عِنْدَكَ، أَنْ تَجْعَلَ الْقُرْآنَ رَبِيعَ قَلْبِي، وَنُورَ صَدْرِي، وَجَلَاءَ حُزْنِي، وَذَهَابَ هَمِّي.
        meaning: >-
          O Allah, I am Your servant, son of Your servant, son of Your maidservant. My forelock is in Your hand, Your judgement of me is carried out, and Your decree for me is just. I ask You by every name that is Yours, which You have named Yourself with, or revealed in Your Book, or taught to any of Your creation, or kept to Yourself in the knowledge of the unseen that is with You, to make the Qur’an the springtime of my heart, the light of my chest, the lifting of my grief and the departure of my worry.
  - number: 121
    sources: [Bukhari 2893]
    items:
      - id: 1211
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْبُخْلِ وَالْجُبْنِ، وَضَلَعِ الدَّيْنِ، وَغَلَبَةِ الرِّجَالِ.
        meaning: >-
          O Allah, I seek refuge in You from worry and grief, from helplessness and laziness, from miserliness and cowardice, from the burden of debt and from being overpowered by men.
        note:
          ar: كان رسول الله صلى الله عليه وسلم يكثر من هذا الدعاء.
          en: Allah’s Messenger (peace and blessings be upon him) used to say this often.
