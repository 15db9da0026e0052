module fretless/tools

go 1.26.8
