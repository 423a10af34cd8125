id: 130
title:
  ar: فضل التسبيح والتحميد والتهليل والتكبير
  en: The virtue of glorifying and praising Allah
topics: [praise]
keywords:
  ar: [تسبيح, تسابيح, فضل الذكر, ذكر الله, الباقيات الصالحات, الحوقلة, كنز الجنة, أحب الكلام إلى الله, الحسنات, المسلم الجديد]
  en: [glorification, remembrance of Allah, best words, treasure of Paradise, heavy on the scales, good deeds, easy rewards, new Muslim, convert, revert]
  latin: [tasbih, tasbeeh, tahmid, tahlil, takbir, dhikr, zikr, subhanallah wa bihamdihi, alhamdulillah, la hawla wala quwwata, teesra kalma]
entries:
  - number: 254
    sources: [Bukhari 6405, Muslim 2691]
    items:
      - id: 2541
        repeat: 100
        aliases: [subhanallah wa bihamdihi, subhanallahi wa bihamdihi]
        text: >-
          سُبْحَانَ اللَّهِ وَبِحَمْدِهِ.
        meaning: >-
          Glory and praise be to Allah.
        virtue:
          ar: >-
            من قال: سبحان الله وبحمده، في يوم مائة مرة حطت خطاياه ولو كانت مثل زبد البحر.
          en: >-
            Whoever says this a hundred times in a day has his sins taken away, even if they are
            like the foam of the sea.
  - number: 255
    sources: [Bukhari 6404, Muslim 2693]
    items:
      - id: 2551
        repeat: 10
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the
          praise, and He has power over all things.
        virtue:
          ar: من قالها عشر مرار كان كمن أعتق أربعة أنفس من ولد إسماعيل.
          en: >-
            Whoever says this ten times is like someone who has freed four of Isma’il’s
            descendants from slavery.
  - number: 256
    sources: [Bukhari 6406, Muslim 2694]
    items:
      - id: 2561
        aliases: [subhanallahi wa bihamdihi subhanallahil azeem, kalimatan khafifatan, كلمتان خفيفتان]
        text: >-
          سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، سُبْحَانَ اللَّهِ الْعَظِيمِ.
        meaning: >-
          Glory and praise be to Allah. Glory be to Allah, the Magnificent.
        virtue:
          ar: كلمتان خفيفتان على اللسان، ثقيلتان في الميزان، حبيبتان إلى الرحمن.
          en: >-
            These two phrases are light on the tongue, heavy in the scales and dear to the Most
            Compassionate.
  - number: 257
    sources: [Muslim 2695]
    items:
      - id: 2571
        text: >-
          سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ.
        meaning: >-
          Glory be to Allah, all praise is for Allah, there is no god but Allah, and Allah is the
          Greatest.
        virtue:
          ar: >-
            قال النبي صلى الله عليه وسلم: «لأن أقول: سبحان الله، والحمد لله، ولا إله إلا الله،
            والله أكبر، أحب إلي مما طلعت عليه الشمس».
          en: >-
            The Prophet (peace and blessings be upon him) said that saying these words was dearer
            to him than everything the sun rises over.
  - number: 258
    sources: [Muslim 2698]
    items:
      - id: 2581
        repeat: 100
        text: >-
          سُبْحَانَ اللَّهِ.
        meaning: >-
          Glory be to Allah.
        virtue:
          ar: >-
            قال النبي صلى الله عليه وسلم: «أيعجز أحدكم أن يكسب كل يوم ألف حسنة؟» فسأله سائل من
            جلسائه: كيف يكسب أحدنا ألف حسنة؟ قال: «يسبح مائة تسبيحة، فيكتب له ألف حسنة، أو يحط عنه
            ألف خطيئة».
          en: >-
            The Prophet (peace and blessings be upon him) said: “Is any of you unable to earn a
            thousand good deeds each day?” One of those sitting with him asked, “How can one of us
            earn a thousand good deeds?” He said: “He glorifies Allah a hundred times, and a
            thousand good deeds are written for him, or a thousand sins are taken away from him.”
  - number: 259
    sources: [Tirmidhi 3464]
    items:
      - id: 2591
        text: >-
          سُبْحَانَ اللَّهِ الْعَظِيمِ وَبِحَمْدِهِ.
        meaning: >-
          Glory and praise be to Allah, the Magnificent.
        virtue:
          ar: >-
            من قال: سبحان الله العظيم وبحمده، غرست له نخلة في الجنة.
          en: Whoever says this has a date palm planted for him in Paradise.
  - number: 260
    sources: [Bukhari 4205, Muslim 2704]
    items:
      - id: 2601
        name: { ar: الحوقلة, en: The Hawqalah }
        aliases: [hawqala, la hawla wala quwwata illa billah, lahol wala quwwat]
        text: >-
          لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ.
        meaning: >-
          There is no power and no strength except through Allah.
        virtue:
          ar: >-
            قال النبي صلى الله عليه وسلم: «يا عبد الله بن قيس، ألا أدلك على كنز من كنوز الجنة؟»
            قال: فقلت: بلى يا رسول الله. فأمره أن يقولها.
          en: >-
            The Prophet (peace and blessings be upon him) said: “Abdullah ibn Qays, shall I not
            point you to one of the treasures of Paradise?” He answered, “Yes, Messenger of
            Allah,” and the Prophet told him to say these words.
  - number: 261
    sources: [Muslim 2137]
    items:
      - id: 2611
        text: >-
          سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ.
        meaning: >-
          Glory be to Allah, all praise is for Allah, there is no god but Allah, and Allah is the
          Greatest.
        note:
          ar: >-
            هن أربع كلمات، لا يضرك بأيهن بدأت.
          en: >-
            It does not matter which of these four phrases you begin with.
        virtue:
          ar: أحب الكلام إلى الله أربع، وهي هذه الكلمات.
          en: These four phrases are the words dearest to Allah.
  - number: 262
    sources: [Muslim 2696]
    items:
      - id: 2621
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، اللَّهُ أَكْبَرُ كَبِيرًا، وَالْحَمْدُ لِلَّهِ كَثِيرًا، سُبْحَانَ اللَّهِ
          رَبِّ الْعَالَمِينَ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ الْعَزِيزِ الْحَكِيمِ.
        meaning: >-
          There is no god but Allah alone, with no partner. Allah is the Greatest, great indeed.
          All praise is for Allah, in abundance. Glory be to Allah, Lord of the worlds. There is
          no power and no strength except through Allah, the Almighty, the All-Wise.
        note:
          ar: >-
            جاء أعرابي إلى رسول الله صلى الله عليه وسلم فقال: علمني كلاما أقوله. قال: قل:
          en: >-
            A Bedouin came to the Messenger of Allah (peace and blessings be upon him) and said,
            “Teach me some words to say.” He told him to say:
      - id: 2622
        text: >-
          اللَّهُمَّ اغْفِرْ لِي، وَارْحَمْنِي، وَاهْدِنِي، وَارْزُقْنِي.
        meaning: >-
          O Allah, forgive me, have mercy on me, guide me and provide for me.
        note:
          ar: >-
            علم النبي صلى الله عليه وسلم أعرابيا كلمات يذكر بها الله، فقال: فهؤلاء لربي، فما لي؟
            قال: قل:
          en: >-
            When the Prophet (peace and blessings be upon him) had taught a Bedouin words of
            remembrance, the man said, “Those are for my Lord. What is there for me?” He told him
            to say:
        virtue:
          ar: >-
            لما ولى الأعرابي قال النبي صلى الله عليه وسلم: «لقد ملأ يده من الخير».
          en: >-
            As the Bedouin left, the Prophet (peace and blessings be upon him) said: “He has
            filled his hand with good.”
  - number: 263
    sources: [Muslim 2697]
    items:
      - id: 2631
        text: >-
          اللَّهُمَّ اغْفِرْ لِي، وَارْحَمْنِي، وَاهْدِنِي، وَعَافِنِي، وَارْزُقْنِي.
        meaning: >-
          O Allah, forgive me, have mercy on me, guide me, grant me well-being and provide for me.
        note:
          ar: >-
            كان الرجل إذا أسلم علمه النبي صلى الله عليه وسلم الصلاة، ثم أمره أن يدعو بهؤلاء
            الكلمات:
          en: >-
            When a man became a Muslim, the Prophet (peace and blessings be upon him) would teach
            him the prayer, then tell him to supplicate with these words:
        virtue:
          ar: >-
            في رواية: «فإن هؤلاء تجمع لك دنياك وآخرتك».
          en: >-
            One narration adds: “These words bring together for you your life in this world and
            your Hereafter.”
  - number: 264
    sources: [Tirmidhi 3383, Ibn Majah 3800]
    items:
      - id: 2641
        text: >-
          الْحَمْدُ لِلَّهِ.
        meaning: >-
          All praise is for Allah.
        virtue:
          ar: إن أفضل الدعاء الحمد لله.
          en: This is the best supplication.
      - id: 2642
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ.
        meaning: >-
          There is no god but Allah.
        virtue:
          ar: أفضل الذكر لا إله إلا الله.
          en: This is the best remembrance.
  - number: 265
    sources: [Ahmad 513]
    uncheckedSources: [Ahmad 513]
    items:
      - id: 2651
        name: { ar: الباقيات الصالحات, en: Al-Baqiyat as-Salihat }
        aliases: [baqiyatus salihat, lasting good deeds, third kalima, teesra kalma]
        text: >-
          سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا
          بِاللَّهِ.
        meaning: >-
          Glory be to Allah, all praise is for Allah, there is no god but Allah, Allah is the
          Greatest, and there is no power and no strength except through Allah.
        virtue:
          ar: هذه الكلمات هي الباقيات الصالحات.
          en: These words are the righteous deeds that last.
