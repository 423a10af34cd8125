id: 122
title:
  ar: دعاء التعجب والأمر السار
  en: When amazed or delighted
topics: [praise]
keywords:
  ar: [الدهشة, الاستغراب, مفاجأة, الفرح, خبر سار, خبر حلو, شيء عجيب]
  en: [surprise, amazement, astonished, wonder, good news, happy, joy, excited]
  latin: [subhanallah, allahu akbar, taajjub, hairat, khushi ki dua]
entries:
  - number: 240
    sources: [Bukhari 115, Bukhari 283]
    items:
      - id: 2401
        text: >-
          سُبْحَانَ اللَّهِ.
        meaning: >-
          Glory be to Allah.
  - number: 241
    sources: [Bukhari 3348]
    items:
      - id: 2411
        text: >-
          اللَّهُ أَكْبَرُ.
        meaning: >-
          Allah is the Greatest.
