id: 45
title:
  ar: دعاء طرد الشيطان ووساوسه
  en: Driving away Satan and his whispers
topics: [distress]
keywords:
  ar: [الشياطين, إبليس, الجن, الوسواس, الوسوسة, التعوذ, الحماية من الشيطان, تحصين البيت]
  en: [devil, demons, evil spirits, temptation, evil thoughts, protection from the devil, repel Satan]
  latin: [shaytan, shaitan, iblis, jinn, waswas, shaitan se bachne ki dua, shaitan bhagane ki dua, taawwudh]
entries:
  - number: 141
    # vowel: the lam of the article takes a helping kasra before the hamzat al-wasl of استعاذة; a sukun there cannot be pronounced.
    sources: [Abu Dawud 764, Ibn Majah 807]
    items:
      - id: 1411
        kind: guidance
        text: >-
          الِاسْتِعَاذَةُ بِاللَّهِ مِنْهُ.
        meaning: >-
          Seeking refuge in Allah from Satan.
        note:
          ar: >-
            مما يطرد الشيطان ووساوسه:
          en: >-
            One of the things that drive away Satan and his whispers:
  - number: 142
    sources: [Bukhari 608, Muslim 389]
    items:
      - id: 1421
        kind: guidance
        text: >-
          الْأَذَانُ.
        meaning: >-
          The adhan, the call to prayer.
        note:
          ar: >-
            مما يطرد الشيطان ووساوسه:
          en: >-
            One of the things that drive away Satan and his whispers:
  - number: 143
    sources: [Muslim 780]
    items:
      - id: 1431
        kind: guidance
        text: >-
          الْأَذْكَارُ وَقِرَاءَةُ الْقُرْآنِ.
        meaning: >-
          The remembrances and reciting the Qur’an.
        note:
          ar: >-
            مما يطرد الشيطان ووساوسه:
          en: >-
            One of the things that drive away Satan and his whispers:
