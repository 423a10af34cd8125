id: 77
title:
  ar: دعاء العطاس
  en: Sneezing
topics: [people]
keywords:
  ar: [العطسة, عطس, تشميت العاطس, الرد على العاطس, يرحمكم الله, آداب العطاس]
  en: [sneeze, sneezed, bless you, someone sneezes, reply to a sneeze]
  latin: [cheenk ki dua, chheenk, cheenk ka jawab, utas, tashmit, yarhamukallah]
entries:
  - number: 188
    sources: [Bukhari 6224]
    items:
      - id: 1881
        text: >-
          الْحَمْدُ لِلَّهِ.
        meaning: >-
          All praise is for Allah.
        note:
          ar: إذا عطس أحدكم فليقل هذا.
          en: Said by the one who sneezes.
      - id: 1882
        role: reply
        aliases: [yarhamukallah, yarhamuk allah]
        text: >-
          يَرْحَمُكَ اللَّهُ.
        meaning: >-
          May Allah have mercy on you.
        note:
          ar: >-
            إذا عطس أحدكم فليقل: «الحمد لله»، وليقل له أخوه أو صاحبه:
          en: >-
            When the one who sneezed has said “All praise is for Allah”, his brother or companion
            says this to him.
      - id: 1883
        role: reply
        aliases: [yahdikumullah]
        text: >-
          يَهْدِيكُمُ اللَّهُ وَيُصْلِحُ بَالَكُمْ.
        meaning: >-
          May Allah guide you and put your affairs right.
        note:
          ar: >-
            يرد العاطس على صاحبه، فإذا قال له: «يرحمك الله»، فليقل:
          en: On being told “May Allah have mercy on you”, the one who sneezed answers with this.
