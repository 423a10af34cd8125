id: 12
title:
  ar: دعاء الذهاب إلى المسجد
  en: Going to the mosque
topics: [prayer]
keywords:
  ar: [المشي إلى المسجد, الطريق إلى المسجد, الذهاب للجامع, رايح الجامع, الخروج إلى الصلاة, التوجه للمسجد]
  en: [walking to the mosque, on the way to the masjid, going to the masjid, setting out for prayer, asking for light]
  latin: [masjid, dhahab ilal masjid, masjid jane ki dua, masjid ke raste ki dua, noor ki dua]
entries:
  - number: 19
    sources: [Bukhari 6316, Muslim 763]
    items:
      - id: 191
        name: { ar: دعاء النور, en: The supplication of light }
        aliases: [dua an-nur, dua e noor, dua of light]
        text: >-
          اللَّهُمَّ اجْعَلْ فِي قَلْبِي نُورًا، وَفِي لِسَانِي نُورًا، وَفِي سَمْعِي نُورًا، وَفِي بَصَرِي نُورًا، وَمِنْ فَوْقِي نُورًا، وَمِنْ تَحْتِي نُورًا، وَعَنْ يَمِينِي نُورًا، وَعَنْ شِمَالِي نُورًا، وَمِنْ أَمَامِي نُورًا، وَمِنْ خَلْفِي نُورًا، وَاجْعَلْ فِي نَفْسِي نُورًا، وَأَعْظِمْ لِي نُورًا، وَعَظِّمْ لِي نُورًا، وَاجْعَلْ لِي نُورًا، وَاجْعَلْنِي نُورًا، اللَّهُمَّ أَعْطِنِي نُورًا، وَاجْعَلْ فِي عَصَبِي نُورًا، وَفِي لَحْمِي نُورًا، وَفِي دَمِي نُورًا، وَفِي شَعْرِي نُورًا، وَفِي بَشَرِي نُورًا. اللَّهُمَّ اجْعَلْ لِي نُورًا فِي قَبْرِي، وَنُورًا فِي عِظَامِي، وَزِدْنِي نُورًا، وَزِدْنِي نُورًا، وَزِدْنِي نُورًا، وَهَبْ لِي نُورًا عَلَى نُورٍ.
        meaning: >-
          O Allah, put light in my heart, light on my tongue, light in my hearing and light in my sight; light above me and light beneath me; light to my right and light to my left; light before me and light behind me. Put light in my soul, make light great for me, and magnify light for me. Appoint a light for me, and make me a light. O Allah, give me light, and put light in my sinews, light in my flesh, light in my blood, light in my hair and light in my skin. O Allah, appoint for me a light in my grave and a light in my bones. Give me more light, give me more light, give me more light, and grant me light upon light.
