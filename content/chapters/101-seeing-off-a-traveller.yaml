id: 101
title:
  ar: دعاء المقيم للمسافر
  en: Seeing off a traveller
topics: [travel, people]
keywords:
  ar: [توديع المسافر, الوداع, الدعاء للمسافر, تروح وترجع بالسلامة, حفظ المسافر, استيداع المسافر]
  en: [goodbye, farewell, someone is travelling, safe trip, bon voyage, send off, traveler]
  latin: [musafir ko rukhsat karne ki dua, alvida, astawdiullah, fi amanillah, safar par jane wale ke liye dua]
entries:
  - number: 212
    sources: [Tirmidhi 3443]
    items:
      - id: 2121
        text: >-
          أَسْتَوْدِعُ اللَّهَ دِينَكَ، وَأَمَانَتَكَ، وَخَوَاتِيمَ عَمَلِكَ.
        meaning: >-
          I entrust to Allah your religion, what you hold in trust, and the last of your deeds.
  - number: 213
    sources: [Tirmidhi 3444]
    items:
      - id: 2131
        text: >-
          زَوَّدَكَ اللَّهُ التَّقْوَى، وَغَفَرَ ذَنْبَكَ، وَيَسَّرَ لَكَ الْخَيْرَ حَيْثُ مَا كُنْتَ.
        meaning: >-
          May Allah give you piety as your provision, forgive your sin, and make good easy for you
          wherever you are.
