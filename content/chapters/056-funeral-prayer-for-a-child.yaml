id: 56
title:
  ar: الدعاء للفرط في الصلاة عليه
  en: For a child in the funeral prayer
topics: [sickness, prayer]
keywords:
  ar: [صلاة الجنازة, جنازة الطفل, الصلاة على الطفل, وفاة طفل, موت الرضيع, السقط, الصبي الميت]
  en: [child funeral, baby died, death of a child, infant death, stillborn, loss of a child]
  latin: [janazah, child janaza, salatul janazah, bache ki namaz e janaza, nabaligh ka janaza, farat]
entries:
  - number: 160
    sources: [Malik 1/288]
    uncheckedSources: [Malik 1/288]
    items:
      - id: 1601
        text: >-
          اللَّهُمَّ أَعِذْهُ مِنْ عَذَابِ الْقَبْرِ.
        meaning: >-
          O Allah, give him refuge from the punishment of the grave.
        note:
          ar: >-
            من دعاء أبي هريرة رضي الله عنه، سمعه منه سعيد بن المسيب حين صلى وراءه على صبي لم يعمل
            خطيئة قط. وللأنثى يقال: «أَعِذْهَا».
          en: >-
            These are the words of the Companion Abu Hurayrah (may Allah be pleased with him). Sa’id
            ibn al-Musayyib heard them while praying behind him over a boy who had never sinned. For
            a girl say “aʿidhhā” (give her refuge).
      - id: 1602
        role: optional
        text: >-
          اللَّهُمَّ اجْعَلْهُ فَرَطًا وَذُخْرًا لِوَالِدَيْهِ، وَشَفِيعًا مُجَابًا، اللَّهُمَّ ثَقِّلْ بِهِ مَوَازِينَهُمَا، وَأَعْظِمْ
          بِهِ أُجُورَهُمَا، وَأَلْحِقْهُ بِصَالِحِ الْمُؤْمِنِينَ، وَاجْعَلْهُ فِي كَفَالَةِ إِبْرَاهِيمَ، وَقِهِ بِرَحْمَتِكَ عَذَابَ
          الْجَحِيمِ، وَأَبْدِلْهُ دَارًا خَيْرًا مِنْ دَارِهِ، وَأَهْلًا خَيْرًا مِنْ أَهْلِهِ، اللَّهُمَّ اغْفِرْ لِأَسْلَافِنَا،
          وَأَفْرَاطِنَا، وَمَنْ سَبَقَنَا بِالْإِيمَانِ.
        meaning: >-
          O Allah, make him a forerunner and a stored treasure for his parents, and an intercessor
          whose plea is answered. O Allah, through him make their scales heavy, and through him make
          their rewards great. Join him with the righteous believers, place him in the care of
          Ibrahim, and shield him by Your mercy from the punishment of Hell. Give him in exchange a
          home better than his home and a family better than his family. O Allah, forgive our
          forebears, our children who have gone ahead, and those who preceded us in faith.
        note:
          ar: >-
            إن دعا للطفل بهذا فحسن، وهو من كلام أهل العلم، عزاه المؤلف إلى ابن قدامة وابن باز،
            وليس من رواية مالك. وللأنثى تؤنث الضمائر: «اجْعَلْهَا»، «لِوَالِدَيْهَا»، «ثَقِّلْ
            بِهَا»، وهكذا.
          en: >-
            It is also good to say this for a child. The compiler cites the later scholars Ibn
            Qudamah and Ibn Baz for it; it is not part of Malik’s narration. For a girl the
            endings “-hu”, “-hi” and “-h” (him, his) become “-hā” (her): “Allāhumma jʿalhā”,
            “liwālidayhā”, “thaqqil bihā”, and so on.
  - number: 161
    sources: [Baghawi 5/357]
    uncheckedSources: [Baghawi 5/357]
    items:
      - id: 1611
        text: >-
          اللَّهُمَّ اجْعَلْهُ لَنَا فَرَطًا، وَسَلَفًا، وَأَجْرًا.
        meaning: >-
          O Allah, make him for us a forerunner, one sent on ahead, and a reward.
        note:
          ar: >-
            كان الحسن البصري، وهو من التابعين، يقرأ على الطفل بفاتحة الكتاب ويقول هذا. وللأنثى يقال:
            «اجْعَلْهَا».
          en: >-
            The early scholar al-Hasan al-Basri used to recite al-Fatihah over a child and say this.
            For a girl say “Allāhumma jʿalhā” (O Allah, make her).
