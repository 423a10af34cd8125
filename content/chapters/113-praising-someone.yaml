id: 113
title:
  ar: ما يقول المسلم إذا مدح المسلم
  en: Praising another Muslim
topics: [people]
keywords:
  ar: [المدح, الثناء على شخص, تزكية شخص, الإطراء, مجاملة, أمدح صديقي]
  en: [giving a compliment, praising someone, speaking well of someone, recommending someone, character reference, flattery]
  latin: [madh, tazkiyah, wallahu hasibuhu, tareef karna, kisi ki tarif]
entries:
  - number: 231
    # The clause إن كان يعلم ذاك is a condition and is not recited, so it is in the note.
    sources: [Muslim 3000]
    items:
      - id: 2311
        text: >-
          أَحْسِبُ [فُلَانًا|name] وَاللَّهُ حَسِيبُهُ، وَلَا أُزَكِّي عَلَى اللَّهِ أَحَدًا، أَحْسِبُهُ [كَذَا وَكَذَا|the good you know of him].
        meaning: >-
          I think this of [name], though Allah is the One who takes account of him, and I vouch
          for no one’s purity before Allah: I think he is [the good you know of him].
        note:
          ar: >-
            قال النبي صلى الله عليه وسلم: «إذا كان أحدكم مادحا صاحبه لا محالة فليقل» هذه الكلمات،
            ويذكر ما فيه من الخير «إن كان يعلم ذاك».
          en: >-
            The Prophet (peace and blessings be upon him) taught that if one of you really must
            praise his companion, he should say these words, naming the good in him only if he
            knows it to be so.
