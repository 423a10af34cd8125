id: 106
title:
  ar: ما يقول من أتاه أمر يسره أو يكرهه
  en: Receiving good or bad news
topics: [praise, distress]
keywords:
  ar: [خبر سار, خبر سيئ, الفرح, بشارة, النجاح, خبر محزن, الحمد لله على كل حال, الشكر على النعمة]
  en: [good news, bad news, happy, success, disappointment, grateful, something pleasing, setback]
  latin: [khushi ki dua, khushkhabri, buri khabar, shukr, alhamdulillah ala kulli hal]
entries:
  - number: 218
    sources: [Ibn Majah 3803]
    items:
      - id: 2181
        role: conditional
        aliases: [alhamdulillahilladhi binimatihi tatimmus salihat]
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي بِنِعْمَتِهِ تَتِمُّ الصَّالِحَاتُ.
        meaning: >-
          All praise is for Allah, by whose favour good things are brought to completion.
        note:
          ar: كان النبي صلى الله عليه وسلم إذا أتاه الأمر يسره قال هذا.
          en: >-
            The Prophet (peace and blessings be upon him) would say this when something happened
            that pleased him.
      - id: 2182
        role: conditional
        aliases: [alhamdulillah ala kulli haal]
        text: >-
          الْحَمْدُ لِلَّهِ عَلَى كُلِّ حَالٍ.
        meaning: >-
          All praise is for Allah in every circumstance.
        note:
          ar: >-
            كان النبي صلى الله عليه وسلم إذا أتاه الأمر يكرهه قال هذا.
          en: >-
            The Prophet (peace and blessings be upon him) would say this when something happened
            that he disliked.
