id: 109
title:
  ar: كيف يرد السلام على الكافر إذا سلم؟
  en: Returning a non-Muslim’s greeting
topics: [people]
keywords:
  ar: [رد السلام, غير المسلم, أهل الكتاب, رد التحية, مسيحي, نصراني, يهودي]
  en: [reply to a greeting, non-Muslim says salam, People of the Book, Christian, Jew, disbeliever]
  latin: [wa alaikum, walaikum, ahl al-kitab, kafir, salam ka jawab, ghair muslim ka salam]
entries:
  - number: 227
    sources: [Bukhari 6258, Muslim 2163]
    items:
      - id: 2271
        text: >-
          وَعَلَيْكُمْ.
        meaning: >-
          And upon you.
        note:
          ar: >-
            قال النبي صلى الله عليه وسلم: «إذا سلم عليكم أهل الكتاب فقولوا: وعليكم».
          en: >-
            The Prophet (peace and blessings be upon him) said: “When the People of the Book greet
            you, say, ‘And upon you.’”
