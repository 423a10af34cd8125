id: 57
title:
  ar: دعاء التعزية
  en: Offering condolences
topics: [sickness, people]
keywords:
  ar: [العزاء, عزا, مواساة, أهل الميت, عظم الله أجركم, البقاء لله, وفاة قريب]
  en: [condolence, sympathy, sorry for your loss, bereaved, mourning, comfort a grieving family, someone died]
  latin: [taziyah, taziyat ki dua, tazia, takziah, pursa, azzamallahu ajrakum, inteqal]
entries:
  - number: 162
    sources: [Bukhari 1284, Muslim 923, al-Adhkar (Nawawi)]
    uncheckedSources: [al-Adhkar (Nawawi)]
    items:
      - id: 1621
        sources: [Bukhari 1284, Muslim 923]
        text: >-
          إِنَّ لِلَّهِ مَا أَخَذَ، وَلَهُ مَا أَعْطَى، وَكُلُّ شَيْءٍ عِنْدَهُ بِأَجَلٍ مُسَمًّى، فَلْتَصْبِرْ وَلْتَحْتَسِبْ.
        meaning: >-
          To Allah belongs what He has taken, and to Him belongs what He has given, and everything
          has an appointed term with Him. So be patient and hope for His reward.
      - id: 1622
        role: optional
        sources: [al-Adhkar (Nawawi)]
        text: >-
          أَعْظَمَ اللَّهُ أَجْرَكَ، وَأَحْسَنَ عَزَاءَكَ، وَغَفَرَ لِمَيِّتِكَ.
        meaning: >-
          May Allah make your reward great, console you well, and forgive the one you have lost.
        note:
          ar: >-
            إن قال هذا في التعزية فحسن، وهو مما ذكره الإمام النووي.
          en: >-
            It is also good to say this in condolence. The wording is given by the scholar
            al-Nawawi.
