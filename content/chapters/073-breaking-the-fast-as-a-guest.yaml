id: 73
title:
  ar: الدعاء إذا أفطر عند أهل بيت
  en: Breaking the fast in someone’s home
topics: [food, people]
keywords:
  ar: [عزومة إفطار, عزومة رمضان, تفطير الصائم, الدعاء لمن فطرك, الإفطار عند الناس, إفطار جماعي]
  en: [iftar invitation, iftar host, Ramadan guest, iftar party, thank the host after fasting]
  latin: [iftar dawat, kisi ke ghar iftar, iftari karane wale ki dua, aftara indakum, roza iftar]
entries:
  - number: 184
    sources: [Abu Dawud 3854, Ibn Majah 1747]
    items:
      - id: 1841
        text: >-
          أَفْطَرَ عِنْدَكُمُ الصَّائِمُونَ، وَأَكَلَ طَعَامَكُمُ الْأَبْرَارُ، وَصَلَّتْ عَلَيْكُمُ الْمَلَائِكَةُ.
        meaning: >-
          May those who fast break their fast with you, may the righteous eat your food, and may the
          angels pray for you.
