id: 33
title:
  ar: الذكر عقب السلام من الوتر
  en: After the Witr prayer
topics: [prayer]
keywords:
  ar: [بعد الوتر, دعاء بعد الوتر, ختام الوتر, تسبيح الوتر, بعد قيام الليل, بعد التراويح]
  en: [finishing witr, end of witr, after the night prayer, last prayer of the night, the King the Holy]
  latin: [witr ke baad ki dua, after witar, after vitr, after tahajjud, after taraweeh, subhanal malikil quddus]
entries:
  - number: 119
    sources: [Nasa'i 1732, Daraqutni 2/31]
    uncheckedSources: [Daraqutni 2/31]
    items:
      - id: 1191
        repeat: 3
        text: >-
          سُبْحَانَ الْمَلِكِ الْقُدُّوسِ.
        meaning: >-
          Glory be to the King, the Most Holy.
        note:
          ar: يقولها عقب السلام من الوتر، والثالثة يجهر بها ويمد بها صوته.
          en: Said after the closing salam of Witr. The third time, say it aloud and draw out your voice.
      - id: 1192
        sources: [Daraqutni 2/31]
        text: >-
          رَبِّ الْمَلَائِكَةِ وَالرُّوحِ.
        meaning: >-
          Lord of the angels and the Spirit.
        note:
          ar: يقولها بعد «سبحان الملك القدوس» في المرة الثالثة.
          en: Added after the third “Glory be to the King, the Most Holy”.
