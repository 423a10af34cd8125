id: 118
title:
  ar: دعاء الوقوف على الصفا والمروة
  en: Standing on Safa and Marwah
topics: [hajj]
keywords:
  ar: [السعي, دعاء السعي, المسعى, بين الصفا والمروة, الحج, العمرة]
  en: [walking between Safa and Marwah, the two hills, starting sai, pilgrimage, rites of Umrah]
  latin: [sai, saee, saee ki dua, safa marwa, innas safa wal marwata, hajj, umrah]
entries:
  - number: 236
    sources: [Muslim 1218]
    items:
      - id: 2361
        text: >-
          <2:158@1-6> أَبْدَأُ بِمَا بَدَأَ اللَّهُ بِهِ.
        meaning: >-
          “Truly Safa and Marwah are among the sacred symbols of Allah.” I begin with what Allah
          began with.
        note:
          ar: >-
            لما دنا النبي صلى الله عليه وسلم من الصفا قرأ:
          en: >-
            When the Prophet (peace and blessings be upon him) came near to Safa, he recited:
      - id: 2362
        repeat: 3
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا
          إِلَهَ إِلَّا اللَّهُ وَحْدَهُ، أَنْجَزَ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the
          praise, and He has power over all things. There is no god but Allah alone. He kept His
          promise, gave victory to His servant, and He alone defeated the allied armies.
        note:
          ar: >-
            سعى النبي صلى الله عليه وسلم، فبدأ بالصفا فرقي عليه حتى رأى البيت، فاستقبل القبلة،
            فوحد الله وكبره وقال هذا الذكر، ثم دعا بين ذلك، قال مثل هذا في كل مرة. وفي الحديث:
            ففعل على المروة كما فعل على الصفا.
          en: >-
            The Prophet (peace and blessings be upon him) began with Safa and climbed it until he
            could see the House. He faced the qiblah, declared Allah’s oneness and greatness, and
            said these words, making supplication between one repetition and the next. The hadith
            goes on to say that he did on Marwah as he had done on Safa.
